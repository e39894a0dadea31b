import type { ReactElement } from 'react';
import { useDeleteItem } from '../../hooks/useListWrites';
import { formatCount } from '../../utils/format';
import { Confirmation } from '../common/Confirmation';
import type { ItemStepProps } from './itemSteps';

export function DeleteItem({ kind, item, attackCount, onClose }: ItemStepProps): ReactElement {
  const remove = useDeleteItem(kind, item, onClose);
  const message =
    attackCount === 0
      ? 'No attack has it, so only the list changes.'
      : `This removes it from ${formatCount(attackCount, 'attack')} and can't be undone. To keep it in your history, hide it instead.`;

  return (
    <Confirmation
      message={message}
      confirmLabel="Delete"
      variant="danger"
      status={remove.status}
      onConfirm={remove.run}
      onCancel={onClose}
    />
  );
}
