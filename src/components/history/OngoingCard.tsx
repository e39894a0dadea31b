import { useState, type ReactElement } from 'react';
import { useClock } from '../../contexts/ClockContext';
import { durationOf } from '../../domain/attackTimes';
import { totalTreatments, type TreatmentTotal } from '../../domain/doses';
import { useEndNow } from '../../hooks/useAttackWrites';
import { useNow } from '../../hooks/useNow';
import type { Attack } from '../../types/journal';
import { formatAgo, formatDuration, joinPresent } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout, Row, Stack } from '../common/Layout';
import { SeverityBadge } from '../common/SeverityBadge';
import { Tappable } from '../common/Tappable';
import { TreatmentSheet } from '../logging/TreatmentSheet';
import { LongAttackNote } from './LongAttackNote';
import { spokenAttack } from './spokenAttack';
import { TriggerTags } from './TriggerTags';

interface OngoingCardProps {
  attack: Attack;
  onOpen: (id: string) => void;
}

export function OngoingCard({ attack, onOpen }: OngoingCardProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const end = useEndNow(attack.id);

  return (
    <Card variant="pinned">
      <RunningSummary attack={attack} onOpen={onOpen} />
      <TriggerTags triggers={attack.triggers} />
      {totalTreatments(attack).map((total) => (
        <TreatmentLine key={total.treatmentId} {...total} />
      ))}
      <LongAttackNote attack={attack} />
      <ButtonRow>
        <Button label="Add treatment" onPress={() => setIsAdding(true)} />
        <Button label="End now" variant="secondary" onPress={end.run} />
      </ButtonRow>
      {isAdding && <TreatmentSheet attackId={attack.id} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}

function RunningSummary({ attack, onOpen }: OngoingCardProps): ReactElement {
  const { formats } = useClock();
  const now = useNow();
  const elapsed = formatDuration(durationOf(attack, now));

  return (
    <Tappable
      aria-label={spokenAttack(attack, formats, now, elapsed)}
      onPress={() => onOpen(attack.id)}
    >
      <Row wrap spread>
        <Row gap="md" style={layout.shrink}>
          <SeverityBadge severity={attack.severity} />
          <Stack gap="hair" style={layout.shrink}>
            <AppText weight="semibold" tone="goldText">
              Ongoing
            </AppText>
            <AppText size="small" tone="muted">
              {formats.dayAndTime(attack.startAt, now)}
            </AppText>
          </Stack>
        </Row>
        <AppText size="display" weight="bold">
          {elapsed}
        </AppText>
      </Row>
    </Tappable>
  );
}

function TreatmentLine({ name, dose, count, lastTakenAt }: TreatmentTotal): ReactElement {
  const { formats } = useClock();
  const now = useNow();
  const when = (at: number): string =>
    at <= now ? formatAgo(now - at) : formats.dayAndTime(at, now);
  const taken = joinPresent([name, dose, `×${count}`], ' ');

  return (
    <Row>
      <Icon name="medkit-outline" size="small" />
      <AppText size="small" tone="muted">
        {lastTakenAt === null ? taken : `${taken}, last ${when(lastTakenAt)}`}
      </AppText>
    </Row>
  );
}
