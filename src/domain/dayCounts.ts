import type { Attack, Instant, ItemRef, Period, TreatmentType } from '../types/journal';
import { groupBy, tally, uniqueBy } from '../utils/collections';
import { dayOf, daysOf, isWithin } from '../utils/time';
import { spanOf } from './attackTimes';
import { listUsesInPeriod } from './doses';
import { compareNames } from './names';
import { isMedicine } from './treatmentTypes';

export interface CalendarDay {
  day: Instant;
  attacksStarted: number;
  /** Of the attacks that touch the day; null if none does. */
  worstSeverity: number | null;
  /** The type of each use of a medicine. */
  medicines: TreatmentType[];
}

export interface DayCounts {
  days: CalendarDay[];
  attackDays: number;
  medicineDays: number;
  /** Treatments that were used but have no type, and so aren't counted. */
  untyped: ItemRef[];
}

function worstSeverityByDay(
  attacks: readonly Attack[],
  period: Period,
  now: Instant,
): Map<Instant, number> {
  const worst = new Map<Instant, number>();
  for (const attack of attacks) {
    const { from, to } = spanOf(attack, now);
    for (const day of daysOf({ from: Math.max(from, period.from), to: Math.min(to, period.to) })) {
      worst.set(day, Math.max(worst.get(day) ?? 0, attack.severity));
    }
  }
  return worst;
}

export function distinctByName(items: readonly ItemRef[]): ItemRef[] {
  return uniqueBy(items, ({ id }) => id).sort((a, b) => compareNames(a.name, b.name));
}

/** Needs every attack that overlaps the period or has a dose in it. */
export function countDays(attacks: readonly Attack[], period: Period, now: Instant): DayCounts {
  const untilToday = { from: period.from, to: Math.min(period.to, dayOf(now, 1)) };
  const worst = worstSeverityByDay(attacks, untilToday, now);
  const started = attacks.filter(({ startAt }) => isWithin(startAt, period));
  const starts = tally(started.map(({ startAt }) => dayOf(startAt)));
  const uses = listUsesInPeriod(attacks, untilToday);
  const medicineUses = groupBy(
    uses.filter(({ type }) => isMedicine(type)),
    ({ datedAt }) => dayOf(datedAt),
  );
  const untypedUses = uses.filter(({ type }) => type === null);

  return {
    days: daysOf(period).map((day) => ({
      day,
      attacksStarted: starts.get(day) ?? 0,
      worstSeverity: worst.get(day) ?? null,
      medicines: medicineUses.get(day)?.flatMap(({ type }) => type ?? []) ?? [],
    })),
    attackDays: worst.size,
    medicineDays: medicineUses.size,
    untyped: distinctByName(
      untypedUses.map(({ treatmentId, name }) => ({ id: treatmentId, name })),
    ),
  };
}
