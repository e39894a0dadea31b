import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHART, SPACE } from '../../constants/tokens';
import { useSize } from '../../hooks/useSize';
import { wholeTicks } from '../../utils/ticks';
import { AppText } from '../common/AppText';
import { layout } from '../common/Layout';
import { BarPlot, type BarGroup, type BarPlotProps } from './BarPlot';

/** How many times wider than tall a three-letter label is, with room to breathe. */
const LABEL_ASPECT = 2.2;

interface BarChartProps extends Pick<BarPlotProps, 'series' | 'showsValues'> {
  /** What a screen reader says in place of the picture. */
  summary: string;
  groups: readonly (BarGroup & { label?: string })[];
  /** Leaves out labels that would touch, counting back from the last, which always shows. */
  thinsLabels?: boolean;
}

/** The labels are ordinary text around the drawing, so that they follow the system's text size. */
export function BarChart({ summary, groups, thinsLabels, ...plot }: BarChartProps): ReactElement {
  const [width, handlePlotLayout] = useSize('width');
  const [lineHeight, handleTickLayout] = useSize('height');
  const ticks = wholeTicks(Math.max(0, ...groups.flatMap(({ values }) => values ?? [])));
  const labelStep =
    thinsLabels && width > 0
      ? Math.max(1, Math.ceil((lineHeight * LABEL_ASPECT * groups.length) / width))
      : 1;

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <AppText key={tick} size="caption" tone="muted" align="right" onLayout={handleTickLayout}>
            {tick}
          </AppText>
        ))}
      </View>
      <View style={layout.fill}>
        <View style={styles.plot} onLayout={handlePlotLayout}>
          {width > 0 && (
            <BarPlot {...plot} groups={groups} ticks={ticks} width={width} inset={lineHeight / 2} />
          )}
        </View>
        <View style={styles.labels}>
          {groups.map(({ label }, index) => (
            <View key={index} style={styles.slot}>
              {label !== undefined && (groups.length - 1 - index) % labelStep === 0 && (
                <AppText size="caption" tone="muted" align="center" style={styles.label}>
                  {label}
                </AppText>
              )}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // paddingRight contains the last label, which is wider than its slot at large text sizes.
  chart: { flexDirection: 'row', gap: SPACE.sm, paddingRight: SPACE.md },
  ticks: {
    height: CHART.plot,
    marginTop: CHART.headroom,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  plot: { height: CHART.headroom + CHART.plot },
  labels: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center' },
  label: { width: CHART.axisLabel },
});
