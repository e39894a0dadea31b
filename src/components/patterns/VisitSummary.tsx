import type { ReactElement } from 'react';
import { NO_VALUE } from '../../constants/labels';
import { useClock } from '../../contexts/ClockContext';
import type { VisitReport } from '../../domain/visitReport';
import { formatCount, formatDecimal, formatDuration } from '../../utils/format';
import { DataTable } from '../charts/DataTable';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Deferred } from '../common/Deferred';
import { EmptyState } from '../common/EmptyState';
import { GroupHeading } from '../common/Heading';
import { DaysByMonthCard } from './DaysByMonthCard';
import { MedicineNotice } from './MedicineNotice';
import { PairsCard } from './PairsCard';
import { RankedCard } from './RankedCard';
import { Stat } from './Stat';
import { TreatmentsCard } from './TreatmentsCard';
import { visitMonthLabel } from './visitLabels';

const TOP = 5;

interface VisitSummaryProps {
  report: VisitReport;
}

export function VisitSummary({ report }: VisitSummaryProps): ReactElement {
  const { formats } = useClock();
  const { period, months, averages, untyped, summary, rankings } = report;
  const { attackCount, attacksWithTriggers, medianDuration } = summary;
  const loggedWith = `Logged with the ${formatCount(attackCount, 'attack')} of these months`;
  const recorded = months.flatMap(({ figures }) => figures ?? []);

  if (recorded.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title="Nothing to summarise yet"
        hint="Once you have logged attacks, this page answers what a doctor is likely to ask."
      />
    );
  }

  const rows = months.map((entry) => {
    const totals = entry.figures?.summary;
    return [
      visitMonthLabel(entry, formats),
      totals?.attackCount ?? NO_VALUE,
      formatDecimal(totals?.totalHours ?? null),
      formatDecimal(totals?.avgSeverity ?? null),
    ];
  });

  return (
    <>
      <GroupHeading>{`${formats.longDate(period.from)} to today`}</GroupHeading>
      <DaysByMonthCard months={months} averages={averages} untyped={untyped} />
      <Card>
        <DataTable
          label="Attacks by month"
          columns={['Month', 'Attacks', 'Hours', 'Severity']}
          rows={rows.reverse()}
        />
        <AppText size="caption" tone="muted">
          Severity is the month&apos;s average, from 1 to 10.
        </AppText>
      </Card>
      <Card>
        <Stat
          label="Median duration"
          value={medianDuration === null ? NO_VALUE : formatDuration(medianDuration)}
        />
        <AppText size="caption" tone="muted">
          In hours and minutes, of the attacks that have ended.
        </AppText>
      </Card>
      <Deferred>
        <TreatmentsCard showsBasis treatments={rankings.treatments} />
        <MedicineNotice months={recorded} />
        <RankedCard title="Triggers" subtitle={loggedWith} items={rankings.triggers} limit={TOP} />
        <PairsCard
          pairs={rankings.pairs.slice(0, TOP)}
          attacksWithTriggers={attacksWithTriggers}
          when="in these months"
        />
        <RankedCard title="Symptoms" subtitle={loggedWith} items={rankings.symptoms} limit={TOP} />
        <RankedCard
          title="Locations"
          subtitle={loggedWith}
          items={rankings.locations}
          limit={TOP}
        />
      </Deferred>
    </>
  );
}
