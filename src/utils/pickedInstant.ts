import { lightFormat } from 'date-fns/lightFormat';
import type { Instant } from '../types/journal';
import { floorToMinute } from './time';

/** What a clock and a calendar on the wall would show, as `2027-01-04T06:40`. */
export function wallClock(at: Instant): string {
  return lightFormat(at, "yyyy-MM-dd'T'HH:mm");
}

/**
 * Pickers deal in wall-clock time, which names two instants in the repeated autumn hour. Picking the
 * time that was there already must not move it to the other one.
 */
export function pickedInstant(picked: Instant, before: Instant): Instant {
  return wallClock(picked) === wallClock(before) ? before : floorToMinute(picked);
}
