import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HELPED } from '../../constants/labels';
import { useClock } from '../../contexts/ClockContext';
import { useRateUse } from '../../hooks/useAttackWrites';
import { useToday } from '../../hooks/useNow';
import type { AttackTreatment, Helped } from '../../types/journal';
import { joinPresent } from '../../utils/format';
import { dayOf } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Row, Stack } from '../common/Layout';

const ANSWERS: readonly Helped[] = ['yes', 'partly', 'no'];

interface TreatmentRatingProps {
  use: AttackTreatment;
}

export function TreatmentRating({
  use: { id, name, dose, takenAt, helped },
}: TreatmentRatingProps): ReactElement {
  const { formats } = useClock();
  const rate = useRateUse(id);
  const today = useToday();
  const isOtherDay = takenAt !== null && dayOf(takenAt) !== today;
  const question = joinPresent(
    [
      'Did',
      name,
      dose,
      takenAt !== null && `at ${formats.time(takenAt)}`,
      isOtherDay && `on ${formats.dayMonth(takenAt)}`,
      'help?',
    ],
    ' ',
  );

  return (
    <Stack gap="sm">
      <AppText size="small">{question}</AppText>
      <Row wrap role="radiogroup" aria-label={question}>
        {ANSWERS.map((answer) => (
          <Chip
            key={answer}
            role="radio"
            label={HELPED[answer].label}
            isSelected={helped === answer}
            onPress={() => rate.run(answer)}
            style={styles.answer}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, minWidth: '28%' },
});
