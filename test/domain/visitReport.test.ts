import { reportMonth } from '../../src/domain/monthReport';
import { reportVisit, type VisitRange } from '../../src/domain/visitReport';
import type { Attack } from '../../src/types/journal';
import { HOUR } from '../../src/utils/time';
import { buildAttack, buildTreatmentUse, parseInstant } from '../support/builders';
import { buildAttackAt, parseTimes } from './fixtures';

const NOW = parseInstant('2027-01-08 12:00');
const IBUPROFEN = buildTreatmentUse('Ibuprofen', { helped: 'yes' });
const BLUE_TABLETS = buildTreatmentUse('Blue tablets');

// October has 1 attack day, November 0, December 3, and January 1 so far.
const ATTACKS = [
  buildAttackAt('2026-10-25 08:00', { triggers: ['Wine'], treatments: [IBUPROFEN, BLUE_TABLETS] }),
  buildAttack({
    ...parseTimes('2026-12-04 22:00', '2026-12-05 06:00'),
    treatments: [IBUPROFEN, IBUPROFEN],
  }),
  buildAttack(parseTimes('2026-12-20 08:00', '2026-12-20 11:00')),
  buildAttackAt('2027-01-08 11:00', {
    endAt: null,
    triggers: ['Wine'],
    treatments: [BLUE_TABLETS],
  }),
];

/** `attacks` must be sorted oldest first. */
function buildReport(range: VisitRange, attacks: Attack[] = ATTACKS) {
  return reportVisit({ range, attacks, firstStartAt: attacks[0]?.startAt ?? null }, NOW);
}

describe('reportVisit', () => {
  it.each([
    [3, '2026-10'],
    [6, '2026-07'],
    [12, '2026-01'],
  ] as const)('with range %i covers %s to the current month', (range, firstMonth) => {
    expect(buildReport(range).period).toEqual({
      from: parseInstant(`${firstMonth}-01 00:00`),
      to: parseInstant('2027-02-01 00:00'),
    });
  });

  describe('months', () => {
    it('run from the oldest to the current month', () => {
      expect(buildReport(3).months).toMatchObject([
        { month: '2026-10', isCurrent: false },
        { month: '2026-11', isCurrent: false },
        { month: '2026-12', isCurrent: false },
        { month: '2027-01', isCurrent: true },
      ]);
    });

    it("have no figures before the first attack's month", () => {
      const attackDays = buildReport(6).months.map(
        ({ figures }) => figures && figures.dayCounts.attackDays,
      );
      expect(attackDays).toEqual([null, null, null, 1, 0, 3, 1]);
    });

    it('have no figures for an empty journal', () => {
      expect(buildReport(3, []).months.map(({ figures }) => figures)).toEqual([
        null,
        null,
        null,
        null,
      ]);
    });

    it("mark only the first attack's month with its start", () => {
      expect(buildReport(3).months.map(({ firstStartAt }) => firstStartAt)).toEqual([
        ATTACKS[0].startAt,
        null,
        null,
        null,
      ]);
    });

    it('have the figures of the month report', () => {
      const { summary, dayCounts, thresholds } = reportMonth(ATTACKS, '2026-12', NOW);
      expect(buildReport(3).months[2].figures).toEqual({ summary, dayCounts, thresholds });
    });
  });

  describe('averages', () => {
    it("cover the whole months after the first attack's month", () => {
      expect(buildReport(6).averages).toEqual({
        months: ['2026-11', '2026-12'],
        attackDays: 1.5,
        medicineDays: 0.5,
      });
    });

    it('cover every whole month if the first attack precedes the period', () => {
      expect(buildReport(3, [buildAttackAt('2025-05-01 08:00'), ...ATTACKS]).averages).toEqual({
        months: ['2026-10', '2026-11', '2026-12'],
        attackDays: 1.3,
        medicineDays: 0.7,
      });
    });

    it.each(['2026-12-01 00:00', '2027-01-02 08:00'])(
      'are null if the first attack is at %s',
      (start) => {
        expect(buildReport(3, [buildAttackAt(start)]).averages).toEqual({
          months: [],
          attackDays: null,
          medicineDays: null,
        });
      },
    );
  });

  it('takes the median duration of the ended attacks in the period', () => {
    expect(buildReport(3).summary.medianDuration).toBe(3 * HOUR);
  });

  it('ranks triggers across the period, including the current month', () => {
    expect(buildReport(3).rankings.triggers).toMatchObject([
      { name: 'Wine', count: 2, percent: 50 },
    ]);
  });

  it('aggregates each treatment across the period', () => {
    expect(buildReport(3).rankings.treatments).toMatchObject([
      { name: 'Ibuprofen', uses: 3, days: 2, rated: 3, helpedRate: 100 },
      { name: 'Blue tablets', uses: 2, days: 2, rated: 0, helpedRate: null },
    ]);
  });

  it('lists a treatment without a type once across months', () => {
    expect(buildReport(3).untyped).toMatchObject([{ name: 'Blue tablets' }]);
  });

  describe('with an attack that starts before the period and ends in it', () => {
    const attacks = [buildAttack(parseTimes('2026-09-30 22:00', '2026-10-02 06:00'))];

    it('counts its attack days', () => {
      expect(buildReport(3, attacks).months[0].figures?.dayCounts.attackDays).toBe(2);
    });

    it('excludes it from the attack count', () => {
      expect(buildReport(3, attacks).summary.attackCount).toBe(0);
    });
  });
});
