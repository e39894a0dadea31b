import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { optionsOf, SEVERITY_BANDS, type SeverityBand } from '../../constants/labels';
import { LINE, RADIUS, SIZE, SPACE } from '../../constants/tokens';
import { useClock } from '../../contexts/ClockContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { CalendarDay } from '../../domain/dayCounts';
import { bandOf } from '../../domain/severity';
import type { Instant } from '../../types/journal';
import { joinPresent } from '../../utils/format';
import { Mark } from '../charts/LegendItem';
import { AppText } from '../common/AppText';
import { Figure } from '../common/Figure';
import { Row, Stack } from '../common/Layout';
import { Tappable } from '../common/Tappable';

const WEEKDAYS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const WEEK = WEEKDAYS.length;
const BANDS = optionsOf(SEVERITY_BANDS);

interface CalendarProps {
  days: readonly CalendarDay[];
  onOpenDay: (day: Instant) => void;
}

export function Calendar({ days, onOpenDay }: CalendarProps): ReactElement {
  const { firstWeekday } = useClock();
  const blanks = (new Date(days[0]?.day ?? 0).getDay() - firstWeekday + WEEK) % WEEK;

  return (
    <Stack gap="sm">
      <Row aria-hidden gap="none" style={styles.grid}>
        {WEEKDAYS.map((_, column) => (
          <AppText key={column} size="caption" tone="muted" align="center" style={styles.slot}>
            {WEEKDAYS[(firstWeekday + column) % WEEK]}
          </AppText>
        ))}
      </Row>
      <Row wrap gap="none" style={styles.grid}>
        {Array.from({ length: blanks }, (_, index) => (
          <View key={index} style={styles.slot} />
        ))}
        {days.map((day, index) => (
          <Day key={index} {...day} onOpen={onOpenDay} />
        ))}
      </Row>
      <Row aria-hidden wrap gap="md">
        {BANDS.map(({ value, label }) => (
          <Row key={value} gap="xs">
            <BandMark band={value} />
            <AppText size="caption" tone="muted">
              {label}
            </AppText>
          </Row>
        ))}
        <Row gap="xs">
          <Mark shape="dot" color="text" />
          <AppText size="caption" tone="muted">
            Medicine
          </AppText>
        </Row>
      </Row>
    </Stack>
  );
}

function Day({
  day,
  worstSeverity,
  medicines,
  onOpen,
}: CalendarDay & { onOpen: (day: Instant) => void }): ReactElement {
  const { formats } = useClock();
  const { bands } = useTheme();
  const band = worstSeverity === null ? null : bandOf(worstSeverity);
  const hasMedicine = medicines.length > 0;
  const spoken = joinPresent(
    [
      formats.dayMonth(day),
      band && `${SEVERITY_BANDS[band].label} attack`,
      hasMedicine && 'medicine taken',
    ],
    ', ',
  );

  const face = (
    <View style={[styles.face, band && bands[band]]}>
      <View style={styles.mark}>{band && <BandMark band={band} />}</View>
      <AppText
        size="caption"
        weight={band ? 'bold' : 'regular'}
        tone={band ?? 'muted'}
        align="center"
        style={styles.date}
      >
        {new Date(day).getDate()}
      </AppText>
      <View style={styles.mark}>{hasMedicine && <Mark shape="dot" color="text" />}</View>
    </View>
  );

  return band ? (
    <Tappable aria-label={spoken} onPress={() => onOpen(day)} style={styles.slot}>
      {face}
    </Tappable>
  ) : (
    <Figure spoken={spoken} aria-hidden={!hasMedicine} style={styles.slot}>
      {face}
    </Figure>
  );
}

/** One, two or three dashes, so that a band can be told without its colour. */
function BandMark({ band }: { band: SeverityBand }): ReactElement {
  const { colors } = useTheme();
  const reached = BANDS.filter(({ from }) => from <= SEVERITY_BANDS[band].from);
  return (
    <Row gap="hair">
      {reached.map(({ value }) => (
        <View key={value} style={[styles.dash, { backgroundColor: colors[band] }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that a day is a 44 pt target on a 360 pt screen.
  grid: { marginHorizontal: -SPACE.sm },
  // Just under a seventh, so that rounding never pushes a week's last day to the next line.
  slot: { width: '14.28%', minWidth: 0 },
  face: {
    minHeight: SIZE.target - SPACE.hair,
    margin: SPACE.hair,
    paddingVertical: SPACE.hair,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: RADIUS.input,
    borderWidth: LINE.thin,
    borderColor: 'transparent',
  },
  date: { width: SIZE.target },
  mark: { height: SIZE.dot, justifyContent: 'center' },
  dash: { width: SIZE.dot, height: LINE.thick, borderRadius: LINE.thin },
});
