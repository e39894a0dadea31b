import type { PreviewAttack } from '../../../dev/journals/previewData';

const HOUR_MS = 3_600_000;

/** The default value of the fixed clock: Wednesday 17 June 2026, 12:00 UTC. */
export const NOW = '2026-06-17T12:00:00Z';

type Overrides = Partial<PreviewAttack>;

function addHours(isoTime: string, hours: number): string {
  return new Date(Date.parse(isoTime) + hours * HOUR_MS).toISOString();
}

/** Returns the ISO time that is `hours` before `NOW`. */
export function getTimeHoursAgo(hours: number): string {
  return addHours(NOW, -hours);
}

/** Defaults to a duration of two hours and severity 5. */
export function buildAttack(start: string, overrides?: Overrides): PreviewAttack {
  return { start, end: addHours(start, 2), severity: 5, ...overrides };
}

/** Starts at 08:00 UTC on `dayOfMonth` in June 2026, the month of `NOW`. */
export function buildAttackOnDay(dayOfMonth: number, overrides?: Overrides): PreviewAttack {
  return buildAttack(`2026-06-${String(dayOfMonth).padStart(2, '0')}T08:00:00Z`, overrides);
}

export function buildOngoingAttack(elapsedHours: number, overrides?: Overrides): PreviewAttack {
  return buildAttack(getTimeHoursAgo(elapsedHours), { end: null, ...overrides });
}

/** Returns the integers from `first` to `last`, inclusive. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
