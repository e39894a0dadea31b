import { lightFormat } from 'date-fns/lightFormat';
import type { Instant, Month, Period } from '../types/journal';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Done on the epoch value: Date's setSeconds moves a time in the repeated autumn hour.
export function floorToMinute(at: Instant): Instant {
  return Math.floor(at / MINUTE) * MINUTE;
}

export function isWithin(at: Instant, { from, to }: Period): boolean {
  return at >= from && at < to;
}

// setFullYear takes `year` literally, whereas the Date constructor maps 0–99 to 1900–1999.
function getLocalDayStart(year: number, monthIndex: number, day: number): Instant {
  return new Date(2000, 0).setFullYear(year, monthIndex, day);
}

/** The first instant of the local day that holds `at`, or of the day `offset` days from it. */
export function dayOf(at: Instant, offset = 0): Instant {
  const date = new Date(at);
  return getLocalDayStart(date.getFullYear(), date.getMonth(), date.getDate() + offset);
}

export function dayPeriod(day: Instant): Period {
  return { from: dayOf(day), to: dayOf(day, 1) };
}

/** Each local day that the period touches. */
export function daysOf({ from, to }: Period): Instant[] {
  const days: Instant[] = [];
  if (from >= to) return days;
  for (let day = dayOf(from); day < to; day = dayOf(day, 1)) days.push(day);
  return days;
}

export function monthOf(at: Instant): Month {
  return lightFormat(at, 'yyyy-MM');
}

/** The first instant of the month, or of the month `offset` months from it. */
export function monthStart(month: Month, offset = 0): Instant {
  return getLocalDayStart(Number(month.slice(0, -3)), Number(month.slice(-2)) - 1 + offset, 1);
}

export function shiftMonth(month: Month, offset: number): Month {
  return monthOf(monthStart(month, offset));
}

export function monthPeriod(month: Month): Period {
  return { from: monthStart(month), to: monthStart(month, 1) };
}
