import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LINE, SIZE, SPACE } from '../../constants/tokens';
import { useClock } from '../../contexts/ClockContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { timelineOf } from '../../domain/timeline';
import { useWidest } from '../../hooks/useWidest';
import type { Attack, Instant } from '../../types/journal';
import { joinPresent } from '../../utils/format';
import { dayOf } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { layout, Stack } from '../common/Layout';

interface TimelineProps {
  attack: Attack;
}

export function Timeline({ attack }: TimelineProps): ReactElement {
  const styles = useStyles();
  const { formats } = useClock();
  const [[timeWidth], handleCellLayout] = useWidest();
  const events = timelineOf(attack);

  function whenLines(at: Instant | null): string[] {
    if (at === null) return ['No time'];
    return dayOf(at) === dayOf(attack.startAt)
      ? [formats.time(at)]
      : [formats.dayMonth(at), formats.time(at)];
  }

  return (
    <Card style={styles.card}>
      {events.map(({ key, at, title, outcome }, index) => (
        <Figure
          key={key}
          spoken={joinPresent([title, ...whenLines(at), outcome], ', ')}
          gap="md"
          style={layout.row}
        >
          <View style={[styles.when, { minWidth: timeWidth }]}>
            <AppText
              size="small"
              tone="muted"
              align="right"
              onLayout={(event) => handleCellLayout(0, event)}
            >
              {whenLines(at).join('\n')}
            </AppText>
          </View>
          <View style={styles.rail}>
            <View style={[layout.fill, index > 0 && styles.line]} />
            <View style={styles.dot} />
            <View style={[layout.fill, index < events.length - 1 && styles.line]} />
          </View>
          <Stack fill gap="hair" style={styles.what}>
            <AppText>{title}</AppText>
            {outcome !== undefined && (
              <AppText size="small" tone="muted">
                {outcome}
              </AppText>
            )}
          </Stack>
        </Figure>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: SPACE.none, paddingVertical: SPACE.sm },
  when: { alignItems: 'flex-end' },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { width: LINE.thick, backgroundColor: colors.edge },
  dot: {
    width: SIZE.swatch,
    height: SIZE.swatch,
    borderRadius: SIZE.swatch,
    backgroundColor: colors.goldLine,
  },
  what: { paddingVertical: SPACE.sm },
}));
