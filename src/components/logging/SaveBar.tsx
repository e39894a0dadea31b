import { useState, type ReactElement } from 'react';
import { durationOf, suggestEnd } from '../../domain/attackTimes';
import { messageFor } from '../../domain/validation';
import type { AttackFormModel } from '../../hooks/useAttackForm';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../utils/format';
import { HOUR } from '../../utils/time';
import { Button, ButtonRow } from '../common/Button';
import { ConfirmDialog } from '../common/Confirmation';
import { Row } from '../common/Layout';
import { Notice, WriteFailure } from '../common/Messages';
import { TextButton } from '../common/TextButton';

/** With a start longer ago than this, a missing end is more likely an oversight. */
const ASK_FOR_END_AFTER = 12 * HOUR;

interface SaveBarProps {
  form: AttackFormModel;
  offersOngoing: boolean;
}

export function SaveBar({ form, offersOngoing }: SaveBarProps): ReactElement {
  const { draft, errors, actions, status, save } = form;
  const now = useNow();
  const [isAsking, setIsAsking] = useState(false);
  const duration = durationOf(draft, now);
  const willSaveAsOngoing = draft.endAt === null && messageFor(errors, 'end') === undefined;

  function handleSaveAsOngoing(): void {
    setIsAsking(false);
    actions.change({ endAt: null });
    save();
  }

  return (
    <>
      {willSaveAsOngoing && duration > ASK_FOR_END_AFTER && (
        <Row wrap spread gap="none">
          <Notice message={`Will be saved as ongoing for ${formatDuration(duration)}.`} />
          <TextButton
            small
            label="Add end"
            onPress={() => actions.change({ endAt: suggestEnd(draft.startAt, now) })}
          />
        </Row>
      )}
      <WriteFailure status={status} />
      <ButtonRow>
        {offersOngoing && (
          <Button
            label="Save as ongoing"
            variant="secondary"
            onPress={draft.endAt === null ? save : () => setIsAsking(true)}
          />
        )}
        <Button label="Save" variant="primary" onPress={save} />
      </ButtonRow>
      {isAsking && (
        <ConfirmDialog
          title="Drop the end time?"
          message="An ongoing attack has no end, so the one you entered won't be saved."
          confirmLabel="Drop and save"
          onConfirm={handleSaveAsOngoing}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
