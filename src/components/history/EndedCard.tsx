import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useClock } from '../../contexts/ClockContext';
import { useDismissEnded, useReopen, useStepSeverity } from '../../hooks/useAttackWrites';
import { useToday } from '../../hooks/useNow';
import type { Attack, Instant } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { Heading } from '../common/Heading';
import { IconButton } from '../common/IconButton';
import { layout, Row, Stack } from '../common/Layout';
import { TextButton } from '../common/TextButton';
import { ChangeEndDialog } from '../logging/ChangeEndDialog';
import { SeverityReadout, SeverityStep, spokenSeverity } from '../logging/SeverityControls';
import { LongAttackNote } from './LongAttackNote';
import { durationText } from './spokenAttack';
import { TreatmentRating } from './TreatmentRating';

interface EndedCardProps {
  attack: Attack;
  endAt: Instant;
  canReopen: boolean;
}

/** What is only known afterwards: what helped, how bad it got, and when it really ended. */
export function EndedCard({ attack, endAt, canReopen }: EndedCardProps): ReactElement {
  const { id, severity, treatments } = attack;
  const { formats } = useClock();
  const today = useToday();
  const [isChangingEnd, setIsChangingEnd] = useState(false);
  // A use that is rated here keeps its row, so that a slip can be put right.
  const [ratedBefore] = useState(() =>
    treatments.filter((use) => use.helped !== 'unknown').map((use) => use.id),
  );
  const [initialEndAt] = useState(endAt);
  const isEndCorrected = endAt !== initialEndAt;
  const dismiss = useDismissEnded();
  const reopen = useReopen(id);
  const step = useStepSeverity(id);

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Row fill wrap spread>
          <Stack gap="hair" style={layout.shrink}>
            <Heading>Ended</Heading>
            <AppText size="small" tone="muted">
              {formats.dayAndTime(endAt, today)}
            </AppText>
          </Stack>
          <Figure spoken={`Duration: ${durationText(attack)}`}>
            <AppText size="display" weight="bold">
              {durationText(attack)}
            </AppText>
          </Figure>
        </Row>
        <IconButton label="Dismiss" icon="close" onPress={dismiss.run} style={styles.dismiss} />
      </Row>
      {!isEndCorrected && <LongAttackNote attack={attack} />}
      {treatments
        .filter((use) => !ratedBefore.includes(use.id))
        .map((use) => (
          <TreatmentRating key={use.id} use={use} />
        ))}
      <Stack gap="sm">
        <AppText aria-hidden size="small">
          Worst severity
        </AppText>
        <Row>
          <SeverityStep severity={severity} step={-1} onStep={step.run} />
          <Figure fill spoken={`Worst severity: ${spokenSeverity(severity)}`}>
            <SeverityReadout severity={severity} />
          </Figure>
          <SeverityStep severity={severity} step={1} onStep={step.run} />
        </Row>
        <Row wrap spread gap="none">
          <TextButton
            small
            label="Change end"
            icon="time-outline"
            onPress={() => setIsChangingEnd(true)}
          />
          {canReopen && (
            <TextButton small label="Not over yet" icon="arrow-undo-outline" onPress={reopen.run} />
          )}
        </Row>
      </Stack>
      {isChangingEnd && (
        <ChangeEndDialog
          attack={attack}
          initialEndAt={endAt}
          onClose={() => setIsChangingEnd(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  dismiss: { alignSelf: 'flex-start', marginRight: -SPACE.sm },
});
