import type { ReactElement } from 'react';
import { EmptyState } from '../common/EmptyState';

export function MissingAttack(): ReactElement {
  return (
    <EmptyState
      icon="trash-outline"
      title="This attack was deleted"
      hint="Go back to see your other attacks."
    />
  );
}
