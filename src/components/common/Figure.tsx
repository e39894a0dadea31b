import type { ComponentProps, ReactElement } from 'react';
import { Stack } from './Layout';

interface FigureProps extends ComponentProps<typeof Stack> {
  /** The name and the value together, such as `Attacks: 3`. */
  spoken: string;
}

/** Several texts or a drawing that a screen reader takes as one. */
export function Figure({ spoken, ...props }: FigureProps): ReactElement {
  return <Stack accessible role="figure" aria-label={spoken} gap="xs" {...props} />;
}
