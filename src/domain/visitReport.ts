import type { Attack, Instant, ItemRef, Month, Period } from '../types/journal';
import { mean } from '../utils/numbers';
import { monthOf, monthStart, shiftMonth } from '../utils/time';
import { distinctByName } from './dayCounts';
import { figureMonth, type MonthFigures } from './monthReport';
import { rank, type Rankings } from './rankings';
import { summarizePeriod, type PeriodSummary } from './summary';

/** How many whole months come before the current one. */
export type VisitRange = 3 | 6 | 12;

export interface VisitMonth {
  month: Month;
  /** Null before the journal began, when a zero would claim a month without attacks. */
  figures: MonthFigures | null;
  /** The journal's first attack, if it is in this month. */
  firstStartAt: Instant | null;
  isCurrent: boolean;
}

export interface VisitReport {
  period: Period;
  /** Oldest first. */
  months: VisitMonth[];
  /** Over the whole months that the journal covers from their first day. */
  averages: { months: Month[]; attackDays: number | null; medicineDays: number | null };
  untyped: ItemRef[];
  summary: PeriodSummary;
  rankings: Rankings;
}

export interface VisitRecords {
  range: VisitRange;
  /** Every attack that overlaps `visitPeriod` or has a dose in it. */
  attacks: readonly Attack[];
  firstStartAt: Instant | null;
}

export function visitPeriod(range: VisitRange, now: Instant): Period {
  return { from: monthStart(monthOf(now), -range), to: monthStart(monthOf(now), 1) };
}

export function reportVisit(
  { range, attacks, firstStartAt }: VisitRecords,
  now: Instant,
): VisitReport {
  const firstMonth = firstStartAt === null ? null : monthOf(firstStartAt);
  const months = Array.from({ length: range + 1 }, (_, index): VisitMonth => {
    const month = shiftMonth(monthOf(now), index - range);
    const hasBegun = firstMonth !== null && month >= firstMonth;
    return {
      month,
      figures: hasBegun ? figureMonth(attacks, month, now) : null,
      firstStartAt: month === firstMonth ? firstStartAt : null,
      isCurrent: index === range,
    };
  });

  const whole = months.filter(
    ({ month, figures, isCurrent }) => figures !== null && month !== firstMonth && !isCurrent,
  );
  const wholeCounts = whole.flatMap(({ figures }) => figures?.dayCounts ?? []);
  const period = visitPeriod(range, now);
  const summary = summarizePeriod(attacks, period, now);

  return {
    period,
    months,
    averages: {
      months: whole.map(({ month }) => month),
      attackDays: mean(wholeCounts.map(({ attackDays }) => attackDays)),
      medicineDays: mean(wholeCounts.map(({ medicineDays }) => medicineDays)),
    },
    untyped: distinctByName(months.flatMap(({ figures }) => figures?.dayCounts.untyped ?? [])),
    summary,
    rankings: rank(summary),
  };
}
