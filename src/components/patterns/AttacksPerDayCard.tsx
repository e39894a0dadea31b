import type { ReactElement } from 'react';
import { useClock } from '../../contexts/ClockContext';
import type { CalendarDay } from '../../domain/dayCounts';
import { BarChart } from '../charts/BarChart';
import { ChartOrTable } from '../charts/ChartOrTable';
import { Card } from '../common/Card';

const TITLE = 'Attacks per day';
const LABEL_EVERY = 7;

interface AttacksPerDayCardProps {
  days: readonly CalendarDay[];
}

export function AttacksPerDayCard({ days }: AttacksPerDayCardProps): ReactElement {
  const { formats } = useClock();
  const rows = days
    .filter(({ attacksStarted }) => attacksStarted > 0)
    .map(({ day, attacksStarted }) => [formats.dayMonth(day), attacksStarted] as const);

  return (
    <Card title={TITLE}>
      <ChartOrTable label={TITLE} columns={['Day', 'Attacks']} rows={rows}>
        <BarChart
          summary={`${TITLE}: ${rows.map(([day, count]) => `${count} on ${day}`).join(', ')}`}
          series={['goldLine']}
          groups={days.map(({ day, attacksStarted }, index) => ({
            values: [attacksStarted],
            label: index % LABEL_EVERY === 0 ? String(new Date(day).getDate()) : undefined,
          }))}
        />
      </ChartOrTable>
    </Card>
  );
}
