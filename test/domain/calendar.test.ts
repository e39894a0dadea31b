import { pickedInstant } from '../../src/utils/pickedInstant';
import {
  dayPeriod,
  daysOf,
  floorToMinute,
  HOUR,
  isWithin,
  monthOf,
  monthPeriod,
  monthStart,
  shiftMonth,
} from '../../src/utils/time';
import { parseInstant } from '../support/builders';
import { setTimeZone } from '../support/zones';

describe('floorToMinute', () => {
  it('stays in the second occurrence of the repeated autumn hour', () => {
    setTimeZone('Europe/Berlin');
    expect(floorToMinute(parseInstant('2026-10-25 02:30:44+01:00'))).toBe(
      parseInstant('2026-10-25 02:30+01:00'),
    );
  });
});

describe('pickedInstant', () => {
  const previousInstant = parseInstant('2026-10-25 02:30+01:00');
  beforeEach(() => setTimeZone('Europe/Berlin'));

  it('keeps the previous instant if the local time is unchanged', () => {
    expect(pickedInstant(parseInstant('2026-10-25 02:30+02:00'), previousInstant)).toBe(
      previousInstant,
    );
  });

  it('floors a different local time to the minute', () => {
    expect(pickedInstant(parseInstant('2026-10-25 04:10:20'), previousInstant)).toBe(
      parseInstant('2026-10-25 04:10'),
    );
  });
});

describe('dayPeriod', () => {
  it.each([
    ['Europe/Berlin', '2026-03-29', 23],
    ['Europe/Berlin', '2026-10-25', 25],
    ['Australia/Lord_Howe', '2026-04-05', 24.5],
    ['America/Havana', '2020-03-08', 23],
    ['America/Havana', '2020-11-01', 25],
  ])('in %s, %s has %d hours', (timeZone, date, expectedHours) => {
    setTimeZone(timeZone);
    const { from, to } = dayPeriod(parseInstant(`${date} 12:00`));
    expect((to - from) / HOUR).toBe(expectedHours);
  });
});

describe('monthStart', () => {
  it.each([
    ['has a 45-minute offset', 'Asia/Kathmandu', '2026-03', '2026-03-01 00:00+05:45'],
    ['is skipped', 'America/Asuncion', '2023-10', '2023-10-01 01:00-03:00'],
    ['occurs twice', 'America/Havana', '2020-11', '2020-11-01 00:00-04:00'],
  ])('returns the first instant when 00:00 %s', (_description, timeZone, month, expected) => {
    setTimeZone(timeZone);
    expect(monthStart(month)).toBe(parseInstant(expected));
  });
});

describe('monthPeriod', () => {
  it.each(['0026-03-10 08:00', '1969-12-31 23:59', '2026-07-31 23:59:59.999'])(
    'of the month of %s contains that instant',
    (text) => {
      const instant = parseInstant(text);
      expect(isWithin(instant, monthPeriod(monthOf(instant)))).toBe(true);
    },
  );
});

describe('daysOf', () => {
  it.each([
    ['UTC', '2026-02', 28],
    ['UTC', '2028-02', 29],
    ['Europe/Berlin', '2026-10', 31],
    ['Pacific/Apia', '2011-12', 30],
  ])('in %s, %s has %i days', (timeZone, month, expectedCount) => {
    setTimeZone(timeZone);
    expect(daysOf(monthPeriod(month))).toHaveLength(expectedCount);
  });

  it('returns no day for an empty period', () => {
    const noon = parseInstant('2026-03-10 12:00');
    expect(daysOf({ from: noon, to: noon })).toEqual([]);
  });
});

describe('shiftMonth', () => {
  it.each([
    ['2026-01', -1, '2025-12'],
    ['2026-12', 1, '2027-01'],
    ['2026-03', -12, '2025-03'],
  ])('shifts %s by %i to %s', (month, offset, expected) => {
    expect(shiftMonth(month, offset)).toBe(expected);
  });
});
