import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SEVERITY_BANDS } from '../../constants/labels';
import { useClock } from '../../contexts/ClockContext';
import { durationOf } from '../../domain/attackTimes';
import { bandOf } from '../../domain/severity';
import { useNow } from '../../hooks/useNow';
import type { Attack } from '../../types/journal';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { layout, Row, Stack } from '../common/Layout';
import { SeverityBadge } from '../common/SeverityBadge';

interface AttackHeadlineProps {
  attack: Attack;
}

export function AttackHeadline({ attack }: AttackHeadlineProps): ReactElement {
  const { formats } = useClock();
  const duration = formatDuration(durationOf(attack, useNow()));
  const date = formats.fullDate(attack.startAt);
  const band = SEVERITY_BANDS[bandOf(attack.severity)].label;
  const state = attack.endAt === null ? 'Ongoing' : 'Ended';

  return (
    <Card>
      <Row wrap spread>
        <Figure
          spoken={`Severity ${attack.severity}, ${band}, ${date}, ${state}`}
          gap="md"
          style={[layout.row, layout.shrink]}
        >
          <SeverityBadge size="large" severity={attack.severity} />
          <Stack gap="hair" style={layout.shrink}>
            <AppText weight="semibold">{date}</AppText>
            <AppText size="small" tone="muted">{`${band} · ${state}`}</AppText>
          </Stack>
        </Figure>
        <Figure spoken={`Duration: ${duration}`} gap="none" style={styles.duration}>
          <AppText size="display" weight="bold" align="right">
            {duration}
          </AppText>
          <AppText size="small" tone="muted" align="right">
            Duration
          </AppText>
        </Figure>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  duration: { flexGrow: 1 },
});
