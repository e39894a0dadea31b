import type { ReactElement } from 'react';
import { NO_VALUE } from '../../constants/labels';
import { useClock } from '../../contexts/ClockContext';
import type { DayCounts } from '../../domain/dayCounts';
import type { Instant } from '../../types/journal';
import { ChartOrTable } from '../charts/ChartOrTable';
import { Card } from '../common/Card';
import { layout, Row } from '../common/Layout';
import { Calendar } from './Calendar';
import { Stat } from './Stat';
import { UntypedNote } from './UntypedNote';

interface DayCountsCardProps {
  counts: DayCounts;
  onOpenDay: (day: Instant) => void;
}

export function DayCountsCard({ counts, onOpenDay }: DayCountsCardProps): ReactElement {
  const { formats } = useClock();
  const rows = counts.days
    .filter(({ worstSeverity, medicines }) => worstSeverity !== null || medicines.length > 0)
    .map(({ day, worstSeverity, medicines }) => [
      formats.dayMonth(day),
      worstSeverity ?? NO_VALUE,
      medicines.length > 0 ? 'Yes' : 'No',
    ]);

  return (
    <Card>
      <Row wrap>
        <Stat label="Attack days" value={counts.attackDays} style={layout.half} />
        <Stat label="Medicine days" value={counts.medicineDays} style={layout.half} />
      </Row>
      <UntypedNote treatments={counts.untyped} />
      <ChartOrTable label="Calendar" columns={['Day', 'Worst severity', 'Medicine']} rows={rows}>
        <Calendar days={counts.days} onOpenDay={onOpenDay} />
      </ChartOrTable>
    </Card>
  );
}
