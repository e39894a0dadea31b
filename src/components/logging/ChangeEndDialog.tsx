import { useState, type ReactElement } from 'react';
import { timeNotices } from '../../domain/notices';
import { endErrors, messageFor } from '../../domain/validation';
import { useAttacksAround } from '../../hooks/useAttacks';
import { useMoveEnd } from '../../hooks/useAttackWrites';
import { useNow } from '../../hooks/useNow';
import type { Attack, Instant } from '../../types/journal';
import { useClock } from '../../contexts/ClockContext';
import { ConfirmDialog } from '../common/Confirmation';
import { EndField } from './EndField';

interface ChangeEndDialogProps {
  attack: Attack;
  initialEndAt: Instant;
  onClose: () => void;
}

export function ChangeEndDialog({
  attack,
  initialEndAt,
  onClose,
}: ChangeEndDialogProps): ReactElement {
  const { id, startAt } = attack;
  const { formats } = useClock();
  const now = useNow();
  const [endAt, setEndAt] = useState(initialEndAt);
  const move = useMoveEnd(attack, onClose);
  const others = useAttacksAround({ from: startAt, to: endAt })?.filter((other) => other.id !== id);
  const error = messageFor(endErrors({ startAt, endAt }, false), 'end');

  function handleSave(): void {
    if (error === undefined) move.run(endAt);
  }

  return (
    <ConfirmDialog
      title="When did it end?"
      message={`Started: ${formats.dayAndTime(startAt, now)}`}
      confirmLabel="Save"
      status={move.status}
      onConfirm={handleSave}
      onCancel={onClose}
    >
      <EndField
        startAt={startAt}
        endAt={endAt}
        error={error}
        notices={timeNotices({ startAt, endAt }, others ?? [], now)}
        hasShortcuts={false}
        onChange={(picked) => setEndAt(picked ?? initialEndAt)}
      />
    </ConfirmDialog>
  );
}
