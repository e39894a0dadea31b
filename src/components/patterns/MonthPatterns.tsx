import type { ReactElement } from 'react';
import { useClock } from '../../contexts/ClockContext';
import type { MonthReport } from '../../domain/monthReport';
import type { LogFilter } from '../../state/browsing';
import { Deferred } from '../common/Deferred';
import { EmptyState } from '../common/EmptyState';
import { AttacksPerDayCard } from './AttacksPerDayCard';
import { DayCountsCard } from './DayCountsCard';
import { HeadlineCards } from './HeadlineCards';
import { MedicineNotice } from './MedicineNotice';
import { ATTACKS_FOR_PAIRS, PairsCard } from './PairsCard';
import { RankedCard } from './RankedCard';
import { TreatmentsCard } from './TreatmentsCard';
import { TriggerMapCard } from './TriggerMapCard';

const LOGGED_WITH = "Logged with this month's attacks";

interface MonthPatternsProps {
  report: MonthReport;
  onFilter: (filter: LogFilter) => void;
}

export function MonthPatterns({ report, onFilter }: MonthPatternsProps): ReactElement {
  const { formats } = useClock();
  const { summary, dayCounts, rankings, carriedOverFrom } = report;
  const { month, attackCount, attacksWithTriggers } = summary;

  const dayCards = (
    <>
      <DayCountsCard counts={dayCounts} onOpenDay={(day) => onFilter({ kind: 'day', day })} />
      <MedicineNotice months={[report]} />
    </>
  );

  if (attackCount === 0) {
    const hasDays = dayCounts.attackDays + dayCounts.medicineDays + dayCounts.untyped.length > 0;
    const hint =
      carriedOverFrom === null
        ? 'Counts, triggers and treatments appear here for each month with an attack.'
        : `An attack from ${formats.dayMonth(carriedOverFrom)} ran into this month.`;
    return (
      <>
        <EmptyState icon="calendar-clear-outline" title="No attacks in this month." hint={hint} />
        {hasDays && dayCards}
      </>
    );
  }

  return (
    <>
      <HeadlineCards summary={summary} />
      <AttacksPerDayCard days={dayCounts.days} />
      {dayCards}
      <Deferred>
        <RankedCard
          title="Triggers"
          subtitle={LOGGED_WITH}
          items={rankings.triggers}
          onOpen={(triggerId) => onFilter({ kind: 'trigger', month, triggerId })}
        />
        {attacksWithTriggers >= ATTACKS_FOR_PAIRS && rankings.pairs.length > 0 && (
          <TriggerMapCard rows={rankings.triggerMap} />
        )}
        <PairsCard
          pairs={rankings.pairs}
          attacksWithTriggers={attacksWithTriggers}
          when="this month"
        />
        <TreatmentsCard treatments={rankings.treatments} />
        <RankedCard title="Symptoms" subtitle={LOGGED_WITH} items={rankings.symptoms} />
      </Deferred>
    </>
  );
}
