import type { ReactElement } from 'react';
import { messageFor } from '../../domain/validation';
import type { AttackFormModel } from '../../hooks/useAttackForm';
import { Heading } from '../common/Heading';
import { Stack } from '../common/Layout';
import { ErrorMessage } from '../common/Messages';
import { Input } from '../common/TextField';
import { ItemField } from './ItemField';
import { TreatmentUseCard } from './TreatmentUseCard';

interface DetailFieldsProps {
  form: AttackFormModel;
}

/** The fields that Quick log keeps behind More details. */
export function DetailFields({ form }: DetailFieldsProps): ReactElement {
  const { draft, typed, touched, errors, takenAtNotices, actions } = form;
  const notesError = messageFor(errors, 'notes');

  return (
    <>
      <ItemField
        kind="symptom"
        selected={draft.symptoms}
        touched={touched.symptom}
        typed={typed.symptom}
        error={messageFor(errors, 'symptom')}
        actions={actions}
      />
      <Stack>
        <ItemField
          kind="treatment"
          selected={draft.treatments.map(({ name }) => name)}
          touched={touched.treatment}
          typed={typed.treatment}
          error={messageFor(errors, 'treatment')}
          actions={actions}
        />
        {draft.treatments.map((use, index) => (
          <TreatmentUseCard
            key={use.id}
            use={use}
            index={index}
            attackStartAt={draft.startAt}
            doseError={messageFor(errors, `dose:${index}`)}
            timeNotice={messageFor(takenAtNotices, `takenAt:${index}`)}
            actions={actions}
          />
        ))}
      </Stack>
      <Stack gap="sm">
        <Heading>Notes</Heading>
        <Input
          multiline
          label="Notes"
          value={draft.notes}
          error={notesError}
          onChangeText={(notes) => actions.change({ notes })}
        />
        {notesError !== undefined && <ErrorMessage message={notesError} />}
      </Stack>
    </>
  );
}
