import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Row, Stack } from '../common/Layout';

export function Suggestions({ children }: PropsWithChildren): ReactNode {
  if (Children.count(children) === 0) return null;
  return (
    <Stack gap="sm" role="group" aria-label="Suggestions">
      <AppText size="small" tone="muted">
        Suggestions
      </AppText>
      <Row wrap>{children}</Row>
    </Stack>
  );
}
