import type { ReactElement } from 'react';
import { NO_VALUE } from '../../constants/labels';
import { useClock } from '../../contexts/ClockContext';
import type { VisitReport } from '../../domain/visitReport';
import { formatMonth } from '../../utils/dateFormats';
import { formatDecimal, joinPresent } from '../../utils/format';
import { BarChart } from '../charts/BarChart';
import { ChartOrTable } from '../charts/ChartOrTable';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { layout, Row, Stack } from '../common/Layout';
import { Stat } from './Stat';
import { UntypedNote } from './UntypedNote';
import { averagesBasis, visitMonthLabel } from './visitLabels';

const TITLE = 'Attack days and medicine days by month';

const SERIES = [
  { count: 'attackDays', label: 'Attack days', colorName: 'goldLine' },
  { count: 'medicineDays', label: 'Medicine days', colorName: 'outline' },
] as const;

export function DaysByMonthCard({
  months,
  averages,
  untyped,
}: Pick<VisitReport, 'months' | 'averages' | 'untyped'>): ReactElement {
  const { formats } = useClock();
  const groups = months.map((entry) => {
    const { month, figures, firstStartAt, isCurrent } = entry;
    return {
      name: visitMonthLabel(entry, formats),
      label: joinPresent([formatMonth(month, 'short'), isCurrent && 'so far'], '\n'),
      values: figures && SERIES.map(({ count }) => figures.dayCounts[count]),
      isPartial: isCurrent || firstStartAt !== null,
    };
  });
  const spokenMonths = groups.flatMap(({ name, values }) =>
    values ? `${name}: ${values.join(' and ')}` : [],
  );

  return (
    <Card>
      <Stack gap="xs">
        <Row wrap>
          {SERIES.map(({ count, label, colorName }) => (
            <Stat
              key={count}
              label={label}
              color={colorName}
              value={formatDecimal(averages[count])}
              unit="a month"
              style={layout.half}
            />
          ))}
        </Row>
        <AppText size="small" tone="muted">
          {averagesBasis(averages.months)}
        </AppText>
      </Stack>
      <ChartOrTable
        label={TITLE}
        columns={['Month', ...SERIES.map(({ label }) => label)]}
        rows={groups.map(({ name, values }) => [name, ...(values ?? SERIES.map(() => NO_VALUE))])}
      >
        <BarChart
          showsValues
          thinsLabels
          summary={[TITLE, ...spokenMonths].join('. ')}
          series={SERIES.map(({ colorName }) => colorName)}
          groups={groups}
        />
      </ChartOrTable>
      <UntypedNote treatments={untyped} />
    </Card>
  );
}
