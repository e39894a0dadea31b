import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { Instant, Month } from '../types/journal';
import { dayOf, monthStart } from './time';

interface DateStyle {
  uses24Hour: boolean;
  /** An ISO 3166 country code, which decides whether the day or the month comes first. */
  region: string | null;
}

export interface DateFormats {
  /** `14:05` */
  time: (at: Instant) => string;
  /** `30 Jan` */
  dayMonth: (at: Instant) => string;
  /** `Mon 4 Jan 2027` */
  fullDate: (at: Instant) => string;
  /** `1 July 2026` */
  longDate: (at: Instant) => string;
  /** `Today`, `Yesterday`, `Mon 4 Jan`, or the full date in another year. */
  day: (at: Instant, today: Instant) => string;
  /** `Today · 14:05` */
  dayAndTime: (at: Instant, today: Instant) => string;
  /** `dayAndTime` without the year, for a row whose month header shows it. */
  formatRowTitle: (at: Instant, today: Instant) => string;
}

const MONTH_FIRST_REGIONS = new Set(['US', 'AS', 'CA', 'FM', 'GU', 'MH', 'MP', 'PH', 'PR', 'VI']);

// Intl.DateTimeFormat would ignore the phone's 24-hour switch, and may use another calendar.
export function createDateFormats({ uses24Hour, region }: DateStyle): DateFormats {
  const isMonthFirst = region !== null && MONTH_FIRST_REGIONS.has(region);
  const date =
    (dayFirst: string, monthFirst: string) =>
    (at: Instant): string =>
      format(at, isMonthFirst ? monthFirst : dayFirst);

  const time = (at: Instant): string => format(at, uses24Hour ? 'HH:mm' : 'h:mm a');
  const weekdayDate = date('EEE d MMM', 'EEE, MMM d');
  const fullDate = date('EEE d MMM yyyy', 'EEE, MMM d, yyyy');

  function getRelativeDayName(at: Instant, today: Instant): string | undefined {
    if (dayOf(at) === dayOf(today)) return 'Today';
    if (dayOf(at) === dayOf(today, -1)) return 'Yesterday';
    return undefined;
  }

  function formatDay(at: Instant, today: Instant): string {
    const formatDate = isSameYear(at, today) ? weekdayDate : fullDate;
    return getRelativeDayName(at, today) ?? formatDate(at);
  }

  return {
    time,
    dayMonth: date('d MMM', 'MMM d'),
    fullDate,
    longDate: date('d MMMM yyyy', 'MMMM d, yyyy'),
    day: formatDay,
    dayAndTime: (at, today) => `${formatDay(at, today)} · ${time(at)}`,
    formatRowTitle: (at, today) =>
      `${getRelativeDayName(at, today) ?? weekdayDate(at)} · ${time(at)}`,
  };
}

const MONTH_PATTERNS = { long: 'MMMM yyyy', medium: 'MMM yyyy', short: 'MMM' } as const;

export function formatMonth(month: Month, length: keyof typeof MONTH_PATTERNS = 'long'): string {
  return format(monthStart(month), MONTH_PATTERNS[length]);
}
