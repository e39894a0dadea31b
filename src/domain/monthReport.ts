import type { Attack, Instant, Month } from '../types/journal';
import { monthPeriod } from '../utils/time';
import { touches } from './attackTimes';
import { countDays, type DayCounts } from './dayCounts';
import { findReachedThresholds, type ReachedThreshold } from './medicineThresholds';
import { rank, type Rankings } from './rankings';
import { summarizeMonth, type MonthSummary } from './summary';

export interface MonthFigures {
  summary: MonthSummary;
  dayCounts: DayCounts;
  thresholds: ReachedThreshold[];
}

/** Everything that Patterns shows for a month. */
export interface MonthReport extends MonthFigures {
  rankings: Rankings;
  /** The start of the earliest attack that ran into the month. */
  carriedOverFrom: Instant | null;
}

export function figureMonth(attacks: readonly Attack[], month: Month, now: Instant): MonthFigures {
  const dayCounts = countDays(attacks, monthPeriod(month), now);
  return {
    summary: summarizeMonth(attacks, month, now),
    dayCounts,
    thresholds: findReachedThresholds(dayCounts.days),
  };
}

export function reportMonth(attacks: readonly Attack[], month: Month, now: Instant): MonthReport {
  const period = monthPeriod(month);
  const figures = figureMonth(attacks, month, now);
  const earlierStarts = attacks
    .filter((attack) => attack.startAt < period.from && touches(attack, period, now))
    .map(({ startAt }) => startAt);

  return {
    ...figures,
    rankings: rank(figures.summary),
    carriedOverFrom: earlierStarts.length > 0 ? Math.min(...earlierStarts) : null,
  };
}
