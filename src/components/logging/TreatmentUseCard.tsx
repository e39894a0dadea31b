import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import type { DraftActions } from '../../state/draft';
import type { Instant, TreatmentDraft } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row, Stack } from '../common/Layout';
import { Notice } from '../common/Messages';
import { TextButton } from '../common/TextButton';
import { TextField } from '../common/TextField';
import { DateTimeField } from './DateTimeField';
import { HelpedField } from './HelpedField';

interface TreatmentUseCardProps {
  use: TreatmentDraft;
  index: number;
  attackStartAt: Instant;
  doseError?: string;
  timeNotice?: string;
  actions: DraftActions;
}

export function TreatmentUseCard({
  use,
  index,
  attackStartAt,
  doseError,
  timeNotice,
  actions,
}: TreatmentUseCardProps): ReactElement {
  const handleChange = (fields: Partial<TreatmentDraft>): void => actions.changeUse(index, fields);

  return (
    <Card variant="rows">
      <Stack gap="xs" role="group" aria-label={use.name}>
        <Row spread>
          <AppText weight="semibold">{use.name}</AppText>
          <IconButton
            label={`Remove ${use.name}`}
            icon="close"
            onPress={() => actions.removeUse(index)}
            style={styles.remove}
          />
        </Row>
        <TextField
          label="Dose"
          value={use.dose ?? ''}
          error={doseError}
          autoCapitalize="none"
          onChangeText={(dose) => handleChange({ dose })}
        />
        <DateTimeField
          isMinor
          label="Time taken"
          value={use.takenAt}
          whenEmpty={{ text: 'Add time', offer: () => attackStartAt }}
          onChange={(takenAt) => handleChange({ takenAt })}
        />
        {timeNotice !== undefined && <Notice message={timeNotice} />}
        <HelpedField value={use.helped} onChange={(helped) => handleChange({ helped })} />
        <Row wrap spread>
          <TextButton
            once
            small
            label="Another dose"
            icon="add"
            onPress={() => actions.repeatUse(index)}
          />
          {use.takenAt !== null && (
            <TextButton small label="Clear time" onPress={() => handleChange({ takenAt: null })} />
          )}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -SPACE.md },
});
