import type { AttackDraft, AttackTimes, Instant } from '../types/journal';
import { DAY, MINUTE } from '../utils/time';
import { durationOf } from './attackTimes';
import { failedChecks, type FieldMessage } from './validation';

// "End and continue" on an attack that starts 5 minutes ahead ends it 6 minutes ahead. The app's
// own doing must not draw a notice.
const TOLERANCE = 6 * MINUTE;

const LONG_ATTACK = 7 * DAY;

function overlapOf(a: AttackTimes, b: AttackTimes, now: Instant): number {
  return Math.min(a.endAt ?? now, b.endAt ?? now) - Math.max(a.startAt, b.startAt);
}

/** What looks mistaken about an attack's times, though it may be saved. */
export function timeNotices(
  times: AttackTimes,
  others: readonly AttackTimes[],
  now: Instant,
): string[] {
  const endsAhead = times.endAt !== null && times.endAt - now > TOLERANCE;
  const overlaps = others.some((other) => overlapOf(times, other, now) > TOLERANCE);
  return [
    durationOf(times, now) > LONG_ATTACK && 'This attack is over 7 days long. Check its dates.',
    endsAhead && 'The end is in the future.',
    overlaps && 'This overlaps another attack in your journal.',
  ].filter((notice) => notice !== false);
}

export function takenAtNotices(draft: AttackDraft, now: Instant): FieldMessage[] {
  const isFarOff = (at: Instant): boolean =>
    at < draft.startAt - DAY || at > (draft.endAt ?? now) + DAY;
  return failedChecks(
    draft.treatments.map(({ takenAt }, index) => [
      `takenAt:${index}`,
      takenAt !== null && isFarOff(takenAt) && 'This time is more than a day outside the attack.',
    ]),
  );
}
