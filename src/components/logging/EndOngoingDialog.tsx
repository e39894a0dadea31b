import type { ReactElement } from 'react';
import { useClock } from '../../contexts/ClockContext';
import { endAsOf } from '../../domain/attackTimes';
import { useEndAndContinue } from '../../hooks/useAttackWrites';
import { useNow } from '../../hooks/useNow';
import type { Attack } from '../../types/journal';
import { formatDuration } from '../../utils/format';
import { ConfirmDialog } from '../common/Confirmation';

interface EndOngoingDialogProps {
  attack: Attack;
  onEnded?: () => void;
  onCancel: () => void;
}

export function EndOngoingDialog({
  attack: { id, startAt },
  onEnded,
  onCancel,
}: EndOngoingDialogProps): ReactElement {
  const { formats } = useClock();
  const endAt = endAsOf(startAt, useNow());
  const end = useEndAndContinue(id, onEnded);

  return (
    <ConfirmDialog
      title="End the ongoing attack first?"
      message={`It will end at ${formats.time(endAt)}, with a duration of ${formatDuration(endAt - startAt)}. You can change that afterwards.`}
      confirmLabel="End and continue"
      status={end.status}
      onConfirm={end.run}
      onCancel={onCancel}
    />
  );
}
