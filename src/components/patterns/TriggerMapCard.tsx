import type { ReactElement } from 'react';
import { NO_VALUE } from '../../constants/labels';
import type { TriggerMapRow } from '../../domain/rankings';
import { formatCount } from '../../utils/format';
import { ChartOrTable } from '../charts/ChartOrTable';
import { HeatMap, LETTERS } from '../charts/HeatMap';
import { Card } from '../common/Card';

const TITLE = 'Trigger map';

function summarize(rows: readonly TriggerMapRow[]): string {
  const [top] = rows
    .flatMap((row) =>
      rows.map((other, column) => ({
        names: `${row.name} and ${other.name}`,
        count: row.counts[column] ?? 0,
      })),
    )
    .sort((a, b) => b.count - a.count);
  const finding =
    top && top.count > 0
      ? `Most often together: ${top.names}, in ${formatCount(top.count, 'attack')}.`
      : 'None were logged together.';
  return `${TITLE} of the top ${rows.length} triggers. ${finding}`;
}

interface TriggerMapCardProps {
  rows: readonly TriggerMapRow[];
}

export function TriggerMapCard({ rows }: TriggerMapCardProps): ReactElement {
  return (
    <Card title={TITLE} subtitle="Attacks that had both triggers">
      <ChartOrTable
        label={TITLE}
        columns={['Trigger', ...rows.map(({ name }) => name)]}
        shortColumns={['Trigger', ...rows.map((_, index) => LETTERS.charAt(index))]}
        rows={rows.map(({ name, counts }, index) => [
          `${LETTERS.charAt(index)} ${name}`,
          ...counts.map((count) => count ?? NO_VALUE),
        ])}
      >
        <HeatMap summary={summarize(rows)} rows={rows} />
      </ChartOrTable>
    </Card>
  );
}
