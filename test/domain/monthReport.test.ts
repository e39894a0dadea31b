import { reportMonth } from '../../src/domain/monthReport';
import type { Attack } from '../../src/types/journal';
import { buildAttack, buildTreatmentUse, parseInstant } from '../support/builders';
import { setTimeZone } from '../support/zones';
import { buildAttackAt, parseTimes } from './fixtures';

const NOW = parseInstant('2026-08-15 12:00');

const countAugustDays = (...attacks: Attack[]) => reportMonth(attacks, '2026-08', NOW).dayCounts;

describe('an attack from 30 January 22:00 to 2 February 06:00', () => {
  const attack = buildAttack(parseTimes('2026-01-30 22:00', '2026-02-02 06:00'));

  it.each([
    ['2026-01', 1, 56, 2],
    ['2026-02', 0, 0, 2],
    ['2026-03', 0, 0, 0],
  ])(
    'gives %s %i attacks, %d hours and %i attack days',
    (month, attackCount, totalHours, attackDays) => {
      expect(reportMonth([attack], month, NOW)).toMatchObject({
        summary: { attackCount, totalHours },
        dayCounts: { attackDays },
      });
    },
  );

  it('is carried over into February only', () => {
    const reports = ['2026-01', '2026-02', '2026-03'].map((month) =>
      reportMonth([attack], month, NOW),
    );
    expect(reports.map((report) => report.carriedOverFrom)).toEqual([null, attack.startAt, null]);
  });
});

describe.each([
  ['UTC', '2026-07-31 23:59', '2026-07'],
  ['America/New_York', '2026-01-31 20:25', '2026-01'],
])('in %s, an attack that starts at %s', (timeZone, start, month) => {
  beforeEach(() => setTimeZone(timeZone));

  it(`is in the totals of ${month}`, () => {
    const { summary } = reportMonth([buildAttackAt(start)], month, NOW);
    expect(summary).toMatchObject({ attackCount: 1, totalHours: 2 });
  });

  it('is in the bar of day 31', () => {
    const { days } = reportMonth([buildAttackAt(start)], month, NOW).dayCounts;
    expect(days.map((day) => day.attacksStarted)).toEqual([...Array(30).fill(0), 1]);
  });
});

describe('attack days at 2026-08-15 12:00', () => {
  it.each([
    ['exclude the day of an end at 00:00', '2026-08-03 22:00', '2026-08-04 00:00', 1],
    ['include the day of an end at 00:01', '2026-08-03 22:00', '2026-08-04 00:01', 2],
    ['run until today for an ongoing attack', '2026-07-20 08:00', null, 15],
    ['exclude days after today', '2026-08-14 08:00', '2026-08-20 08:00', 2],
  ])('%s', (_description, start, end, expected) => {
    expect(countAugustDays(buildAttack(parseTimes(start, end))).attackDays).toBe(expected);
  });
});

describe('attack days of an ongoing attack', () => {
  it.each([
    ['include the day in its first minute', '2026-08-15 12:00', '2026-08-15 12:00', 1],
    ['include the new day from 00:00', '2026-08-15 22:00', '2026-08-16 00:00', 2],
    ['exclude a start tomorrow', '2026-08-16 00:02', '2026-08-15 23:58', 0],
  ])('%s', (_description, start, now, expected) => {
    const report = reportMonth(
      [buildAttackAt(start, { endAt: null })],
      '2026-08',
      parseInstant(now),
    );
    expect(report.dayCounts.attackDays).toBe(expected);
  });
});

describe('the calendar', () => {
  it('gives each day the worst severity of the attacks that touch it', () => {
    const { days } = countAugustDays(
      buildAttackAt('2026-08-02 12:00', { severity: 8 }),
      buildAttack({ ...parseTimes('2026-08-01 23:00', '2026-08-03 01:00'), severity: 3 }),
    );
    expect(days.slice(0, 4).map((day) => day.worstSeverity)).toEqual([3, 8, 3, null]);
  });
});

describe('two attacks on one day with three doses of medicine and a cold pack', () => {
  it('count as 1 attack day and 1 medicine day', () => {
    const dayCounts = countAugustDays(
      buildAttackAt('2026-08-03 06:00', {
        treatments: [buildTreatmentUse('Sumatriptan'), buildTreatmentUse('Ibuprofen')],
      }),
      buildAttackAt('2026-08-03 18:00', {
        treatments: [buildTreatmentUse('Sumatriptan'), buildTreatmentUse('Cold pack')],
      }),
    );
    expect(dayCounts).toMatchObject({ attackDays: 1, medicineDays: 1 });
  });
});

describe('medicine days', () => {
  const buildAttackWith = (...names: string[]) =>
    buildAttackAt('2026-08-03 08:00', { treatments: names.map((name) => buildTreatmentUse(name)) });

  it.each([
    ['Ibuprofen', 1],
    ['Rimegepant', 1],
    ['Cold pack', 0],
    ['Blue tablets', 0],
  ])('for one use of %s are %i', (name, expected) => {
    expect(countAugustDays(buildAttackWith(name)).medicineDays).toBe(expected);
  });

  it.each([
    ["include this month's dose of last month's attack", '2026-07-31 08:00', '2026-08-01 00:00', 1],
    ["exclude last month's dose of this month's attack", '2026-08-01 00:10', '2026-07-31 23:59', 0],
    ['include a dose later today', '2026-08-15 08:00', '2026-08-15 23:59', 1],
    ['exclude a dose tomorrow', '2026-08-15 08:00', '2026-08-16 00:00', 0],
  ])('%s', (_description, start, doseTime, expected) => {
    const treatments = [buildTreatmentUse('Ibuprofen', { takenAt: parseInstant(doseTime) })];
    expect(countAugustDays(buildAttackAt(start, { treatments })).medicineDays).toBe(expected);
  });

  it('list each treatment without a type once, in name order', () => {
    const { untyped } = countAugustDays(
      buildAttackWith('Red drops', 'Blue tablets', 'Cold pack', 'Blue tablets'),
    );
    expect(untyped).toMatchObject([{ name: 'Blue tablets' }, { name: 'Red drops' }]);
  });

  it('count "Blue tablets" once it has a medicine type', () => {
    const attack = buildAttackWith('Blue tablets');
    attack.treatments[0].type = 'other_medicine';
    expect(countAugustDays(attack)).toMatchObject({ medicineDays: 1, untyped: [] });
  });
});
