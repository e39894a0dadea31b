import { Fragment, type ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { NO_VALUE } from '../../constants/labels';
import type { ColorName } from '../../constants/themes';
import { CHART, OPACITY, RADIUS, SPACE, TYPE } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { ChartText } from './ChartText';

/** The share of a group's slot that its bars take. */
const BARS_SHARE = 0.8;

export interface BarGroup {
  /** One for each series; null where there is no record, which is not the same as zero. */
  values: readonly number[] | null;
  /** Drawn hollow, for a period that isn't over. */
  isPartial?: boolean;
}

export interface BarPlotProps {
  groups: readonly BarGroup[];
  series: readonly ColorName[];
  ticks: readonly number[];
  width: number;
  /** Half a label's height, which lines each grid line up with the middle of its label. */
  inset: number;
  /** Writes each value over its bar, where bars are wide enough. */
  showsValues?: boolean;
}

export function BarPlot({
  groups,
  series,
  ticks,
  width,
  inset,
  showsValues,
}: BarPlotProps): ReactElement {
  const { colors } = useTheme();
  const height = CHART.headroom + CHART.plot;
  const yOf = (value: number): number =>
    height - inset - (value / Math.max(...ticks)) * (CHART.plot - 2 * inset);
  const slot = width / groups.length;
  const lane = Math.min((slot * BARS_SHARE) / series.length, CHART.bar);
  const barWidth = lane - SPACE.hair;
  const hasValues = showsValues && lane > TYPE.small;

  function drawGroup({ values, isPartial }: BarGroup, index: number): ReactElement {
    const middle = slot * (index + 0.5);
    if (!values)
      return (
        <ChartText key={index} x={middle} y={yOf(0) - SPACE.sm} color={colors.muted}>
          {NO_VALUE}
        </ChartText>
      );

    return (
      <Fragment key={index}>
        {series.map((color, place) => {
          const value = values[place] ?? 0;
          const x = middle + (place + 0.5 - series.length / 2) * lane;
          return (
            <Fragment key={color}>
              {value > 0 && (
                <Rect
                  x={x - barWidth / 2}
                  y={yOf(value)}
                  width={barWidth}
                  height={yOf(0) - yOf(value)}
                  rx={RADIUS.mark}
                  fill={colors[color]}
                  {...(isPartial && { fillOpacity: OPACITY.disabled, stroke: colors[color] })}
                />
              )}
              {hasValues && (
                <ChartText x={x} y={yOf(value) - SPACE.sm} color={colors.muted}>
                  {value}
                </ChartText>
              )}
            </Fragment>
          );
        })}
      </Fragment>
    );
  }

  return (
    <Svg width={width} height={height}>
      {ticks.map((tick) => (
        <Line key={tick} x1={0} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.edge} />
      ))}
      {groups.map(drawGroup)}
    </Svg>
  );
}
