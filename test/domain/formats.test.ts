import { createDateFormats, formatMonth } from '../../src/utils/dateFormats';
import { formatAgo, formatCount, formatDecimal, formatPercent } from '../../src/utils/format';
import { HOUR, MINUTE } from '../../src/utils/time';
import { parseInstant } from '../support/builders';
import { setTimeZone } from '../support/zones';

describe('date formats', () => {
  const britishFormats = createDateFormats({ uses24Hour: true, region: 'GB' });

  it.each([
    ['00:17', true, '00:17'],
    ['00:17', false, '12:17 AM'],
    ['12:05', false, '12:05 PM'],
    ['14:05', true, '14:05'],
    ['14:05', false, '2:05 PM'],
  ])('in the US, format %s with uses24Hour=%s as %s', (time, uses24Hour, expected) => {
    const formats = createDateFormats({ uses24Hour, region: 'US' });
    expect(formats.time(parseInstant(`2026-01-30 ${time}`))).toBe(expected);
  });

  it.each([
    ['dayMonth', 'GB', '30 Jan'],
    ['dayMonth', null, '30 Jan'],
    ['dayMonth', 'US', 'Jan 30'],
    ['fullDate', 'GB', 'Fri 30 Jan 2026'],
    ['fullDate', 'US', 'Fri, Jan 30, 2026'],
    ['longDate', 'TH', '30 January 2026'],
    ['longDate', 'US', 'January 30, 2026'],
  ] as const)('%s in region %s is %s', (format, region, expected) => {
    const formats = createDateFormats({ uses24Hour: true, region });
    expect(formats[format](parseInstant('2026-01-30 22:00'))).toBe(expected);
  });

  it.each([
    ['2026-01-31 23:59', 'Today · 20:25'],
    ['2026-02-01 00:00', 'Yesterday · 20:25'],
    ['2026-02-02 00:00', 'Sat 31 Jan · 20:25'],
    ['2027-01-01 00:00', 'Sat 31 Jan 2026 · 20:25'],
  ])('at %s, label 31 January 2026 as %j', (now, expected) => {
    expect(britishFormats.dayAndTime(parseInstant('2026-01-31 20:25'), parseInstant(now))).toBe(
      expected,
    );
  });

  it('label a 23-hour day as Yesterday just after it ends', () => {
    setTimeZone('Europe/Berlin');
    expect(
      britishFormats.day(parseInstant('2026-03-29 12:00'), parseInstant('2026-03-30 00:10')),
    ).toBe('Yesterday');
  });

  it.each([
    ['America/New_York', '20:25'],
    ['Asia/Kathmandu', '07:10'],
  ])('follow a change of time zone to %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(britishFormats.time(parseInstant('2026-02-01 01:25Z'))).toBe(expected);
  });
});

it.each([
  ['long', 'March 2026'],
  ['medium', 'Mar 2026'],
  ['short', 'Mar'],
] as const)('formatMonth gives the %s form %j in a zone behind UTC', (length, expected) => {
  setTimeZone('America/Los_Angeles');
  expect(formatMonth('2026-03', length)).toBe(expected);
});

it.each([
  [59_000, 'just now'],
  [MINUTE, '1 min ago'],
  [2 * HOUR, '2 h ago'],
  [110 * MINUTE, '1 h 50 min ago'],
])('formatAgo(%i) is %j', (elapsed, expected) => {
  expect(formatAgo(elapsed)).toBe(expected);
});

it.each([
  [0, '0 uses'],
  [1, '1 use'],
  [1_234_567, '1,234,567 uses'],
])('formatCount(%i) is %j', (count, expected) => {
  expect(formatCount(count, 'use')).toBe(expected);
});

it.each([
  [56, '56.0'],
  [0, '0.0'],
  [null, '—'],
])('formatDecimal(%s) is %j', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});

it.each([
  [0, '0%'],
  [null, '—'],
])('formatPercent(%s) is %j', (value, expected) => {
  expect(formatPercent(value)).toBe(expected);
});
