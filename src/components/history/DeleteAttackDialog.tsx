import type { ReactElement } from 'react';
import { useClock } from '../../contexts/ClockContext';
import { useDeleteAttack } from '../../hooks/useAttackWrites';
import type { Attack } from '../../types/journal';
import { ConfirmDialog } from '../common/Confirmation';

interface DeleteAttackDialogProps {
  attack: Attack;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteAttackDialog({
  attack: { id, startAt },
  onDeleted,
  onCancel,
}: DeleteAttackDialogProps): ReactElement {
  const { formats } = useClock();
  const remove = useDeleteAttack(id, onDeleted);
  return (
    <ConfirmDialog
      title="Delete this attack?"
      message={`The attack of ${formats.fullDate(startAt)} at ${formats.time(startAt)} will be deleted. This can't be undone.`}
      confirmLabel="Delete"
      variant="danger"
      status={remove.status}
      onConfirm={remove.run}
      onCancel={onCancel}
    />
  );
}
