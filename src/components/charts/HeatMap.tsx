import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Theme } from '../../constants/themes';
import { CHART, RADIUS, SPACE } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import type { TriggerMapRow } from '../../domain/rankings';
import { useSize } from '../../hooks/useSize';
import { AppText } from '../common/AppText';
import { layout, Row, Stack } from '../common/Layout';
import { ChartText } from './ChartText';

export const LETTERS = 'ABCDEFGH';

function heatOf(count: number, max: number): keyof Theme['heat'] {
  if (count === 0) return 'none';
  // A pair seen once is never a hot spot, even where it is the most.
  const share = count / Math.max(max, 3);
  if (share > 2 / 3) return 'high';
  return share > 1 / 3 ? 'middle' : 'low';
}

interface HeatMapProps {
  summary: string;
  rows: readonly TriggerMapRow[];
}

/** Columns go by their row's letter, since a name wouldn't fit over a cell. */
export function HeatMap({ summary, rows }: HeatMapProps): ReactElement {
  const { heat } = useTheme();
  const [width, handleLayout] = useSize('width');
  const cell = width > 0 ? Math.min((width - CHART.rowLabel) / rows.length, CHART.cell) : CHART.bar;
  const max = Math.max(...rows.flatMap(({ counts }) => counts.map((count) => count ?? 0)));

  function drawCell(count: number | null, column: number): ReactElement | null {
    if (count === null) return null;
    const { fill, text } = heat[heatOf(count, max)];
    return (
      <Fragment key={column}>
        <Rect
          x={column * cell + SPACE.hair / 2}
          width={cell - SPACE.hair}
          height={CHART.cellHeight}
          rx={RADIUS.cell}
          fill={fill}
        />
        {count > 0 && (
          <ChartText x={(column + 0.5) * cell} y={CHART.cellHeight / 2} color={text}>
            {count}
          </ChartText>
        )}
      </Fragment>
    );
  }

  return (
    <Stack
      accessible
      role="img"
      aria-label={summary}
      gap="hair"
      onLayout={handleLayout}
      style={{ maxWidth: 1.5 * CHART.rowLabel + rows.length * CHART.cell }}
    >
      <View style={styles.columns}>
        {rows.map(({ id }, index) => (
          <AppText key={id} size="caption" tone="muted" align="center" style={{ width: cell }}>
            {LETTERS[index]}
          </AppText>
        ))}
      </View>
      {rows.map(({ id, name, counts }, index) => (
        <Row key={id} gap="xs">
          <AppText size="caption" tone="muted" style={styles.letter}>
            {LETTERS[index]}
          </AppText>
          <AppText size="caption" style={layout.fill}>
            {name}
          </AppText>
          <Svg width={cell * rows.length} height={CHART.cellHeight}>
            {counts.map(drawCell)}
          </Svg>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'flex-end' },
  letter: { flexShrink: 0, minWidth: SPACE.md },
});
