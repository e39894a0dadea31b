import type { Attack, AttackTimes, Instant, Period } from '../types/journal';
import { DAY, floorToMinute, HOUR, MINUTE } from '../utils/time';

/** An attack this long was more likely forgotten than still going on. */
export const LIKELY_FORGOTTEN_AFTER = DAY;

/** ICHD-3 calls a debilitating attack that lasts longer than this status migrainosus. */
export const SEE_DOCTOR_AFTER = 72 * HOUR;

const USUAL_DURATION = 4 * HOUR;

export function durationOf({ startAt, endAt }: AttackTimes, now: Instant): number {
  return Math.max(0, (endAt ?? floorToMinute(now)) - startAt);
}

/** The end that "End now" records, which is always after the start. */
export function endAsOf(startAt: Instant, now: Instant): Instant {
  return Math.max(floorToMinute(now), startAt + MINUTE);
}

/** The end to offer when the person adds one. */
export function suggestEnd(startAt: Instant, now: Instant): Instant {
  return now - startAt < LIKELY_FORGOTTEN_AFTER ? endAsOf(startAt, now) : startAt + USUAL_DURATION;
}

/** Returns `suggestEnd`, or the latest `takenAt` of `attack` up to `now` if that is later. */
export function suggestEndAfterUses(attack: Attack, now: Instant): Instant {
  const pastUseTimes = attack.treatments
    .flatMap((use) => use.takenAt ?? [])
    .filter((takenAt) => takenAt <= now);
  return Math.max(suggestEnd(attack.startAt, now), ...pastUseTimes);
}

/** The time that an attack takes up. An ongoing one includes the current minute. */
export function spanOf({ startAt, endAt }: AttackTimes, now: Instant): Period {
  return { from: startAt, to: endAt ?? Math.max(startAt, floorToMinute(now)) + 1 };
}

export function touches(attack: AttackTimes, period: Period, now: Instant): boolean {
  const span = spanOf(attack, now);
  return span.from < period.to && span.to > period.from;
}
