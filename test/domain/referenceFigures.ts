import type { Attack, Instant, Month } from '../../src/types/journal';

// A naive implementation of the month figures. It shares no code with src/, and compares formatted
// local dates instead of computing day or month boundaries.

const MINUTE = 60_000;

// Every UTC offset under test is a multiple of 15 minutes, so sampling misses no local date.
const SAMPLE_INTERVAL = 15 * MINUTE;

/** Returns the local date of `instant` as `YYYY-MM-DD`. */
export function formatLocalDate(instant: Instant): string {
  const offset = new Date(instant).getTimezoneOffset() * MINUTE;
  return new Date(instant - offset).toISOString().slice(0, 10);
}

/** Divides two integers exactly, rounding a half up. */
function divideRounded(dividend: number, divisor: number): number {
  return Number((2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor)));
}

function incrementCount(counts: Record<string, number>, key: string): void {
  counts[key] = (counts[key] ?? 0) + 1;
}

function listTouchedDates({ startAt, endAt }: Attack, now: Instant): string[] {
  const lastInstant = endAt === null ? now : endAt - 1;
  const dates = new Set([formatLocalDate(lastInstant)]);
  for (let instant = startAt; instant < lastInstant; instant += SAMPLE_INTERVAL) {
    dates.add(formatLocalDate(instant));
  }
  return [...dates];
}

export function computeReferenceSummary(attacks: Attack[], month: Month, now: Instant) {
  const monthAttacks = attacks.filter(({ startAt }) => formatLocalDate(startAt).startsWith(month));
  const triggerCounts: Record<string, number> = {};
  const pairCounts: Record<string, number> = {};
  const ratingCounts = { yes: 0, partly: 0, no: 0, unknown: 0 };
  let totalMinutes = 0;
  let totalSeverity = 0;

  for (const attack of monthAttacks) {
    totalMinutes += ((attack.endAt ?? now) - attack.startAt) / MINUTE;
    totalSeverity += attack.severity;
    for (const use of attack.treatments) incrementCount(ratingCounts, use.helped);
    for (const first of attack.triggers) {
      incrementCount(triggerCounts, first.id);
      for (const second of attack.triggers) {
        if (first.id < second.id) incrementCount(pairCounts, `${first.id}|${second.id}`);
      }
    }
  }

  const attackCount = monthAttacks.length;
  const { yes, partly, no } = ratingCounts;
  const ratedCount = yes + partly + no;
  return {
    attackCount,
    totalHours: divideRounded(totalMinutes, 6) / 10,
    avgSeverity: attackCount === 0 ? null : divideRounded(totalSeverity * 10, attackCount) / 10,
    helpedShare: ratedCount === 0 ? null : divideRounded(yes * 100 + partly * 50, ratedCount),
    triggerCounts,
    pairCounts,
  };
}

export function computeReferenceDayCounts(attacks: Attack[], month: Month, now: Instant) {
  const isCounted = (date: string) => date.startsWith(month) && date <= formatLocalDate(now);
  const startCountByDate: Record<string, number> = {};
  const severityByDate: Record<string, number> = {};
  const medicineDates = new Set<string>();

  for (const attack of attacks) {
    const startDate = formatLocalDate(attack.startAt);
    if (isCounted(startDate)) incrementCount(startCountByDate, startDate);
    for (const date of listTouchedDates(attack, now).filter(isCounted)) {
      severityByDate[date] = Math.max(severityByDate[date] ?? 0, attack.severity);
    }
    for (const { takenAt, type } of attack.treatments) {
      const date = formatLocalDate(takenAt ?? attack.startAt);
      if (isCounted(date) && type !== null && type !== 'not_medicine') medicineDates.add(date);
    }
  }

  return {
    attackDays: Object.keys(severityByDate).length,
    medicineDays: medicineDates.size,
    startCountByDate,
    severityByDate,
  };
}
