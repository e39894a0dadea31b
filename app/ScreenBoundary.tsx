import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ProblemBoundary } from '../src/components/common/ProblemBoundary';

interface ScreenBoundaryProps extends PropsWithChildren {
  onBack?: () => void;
}

/** Keeps a failure to its own screen, which is tried again whenever the person comes back to it. */
export function ScreenBoundary(props: ScreenBoundaryProps): ReactElement {
  const isFocused = useIsFocused();
  return <ProblemBoundary retryKey={isFocused} {...props} />;
}
