import { summarizeMonth } from '../../src/domain/summary';
import type { Attack, Helped } from '../../src/types/journal';
import { MINUTE } from '../../src/utils/time';
import { buildAttack, buildTreatmentUse, parseInstant } from '../support/builders';
import { buildAttackAt, buildAttacks } from './fixtures';

const NOW = parseInstant('2026-03-15 12:00');
const START_AT = parseInstant('2026-03-10 08:00');

const summarizeMarch = (attacks: Attack[]) => summarizeMonth(attacks, '2026-03', NOW);
const buildAttackLasting = (minutes: number) =>
  buildAttack({ startAt: START_AT, endAt: START_AT + minutes * MINUTE });

describe('summarizeMonth', () => {
  it('has zero totals and no averages for an empty month', () => {
    expect(summarizeMarch([])).toMatchObject({
      month: '2026-03',
      attackCount: 0,
      totalHours: 0,
      avgSeverity: null,
      medianDuration: null,
      helpedShare: null,
    });
  });

  it('ignores an attack that starts in the previous month, including its later doses', () => {
    const attack = buildAttackAt('2026-02-28 23:59', {
      triggers: ['Wine'],
      treatments: [buildTreatmentUse('Tea', { takenAt: parseInstant('2026-03-01 01:00') })],
    });
    expect(summarizeMarch([attack])).toEqual(summarizeMarch([]));
  });

  it('rounds an average severity of 87/20 to 4.4', () => {
    const attacks = [...buildAttacks(7, { severity: 5 }), ...buildAttacks(13, { severity: 4 })];
    expect(summarizeMarch(attacks).avgSeverity).toBe(4.4);
  });

  describe('totalHours', () => {
    it.each([
      ['rounds a half up', [69], 1.2],
      ['rounds the sum, not each duration', [2, 2, 2], 0.1],
      ['sums overlapping attacks in full', [120, 60], 3],
    ])('%s', (_description, durations, expected) => {
      expect(summarizeMarch(durations.map(buildAttackLasting)).totalHours).toBe(expected);
    });

    it('counts an ongoing attack up to now', () => {
      expect(summarizeMarch([buildAttackAt('2026-03-15 09:30', { endAt: null })]).totalHours).toBe(
        2.5,
      );
    });
  });

  describe('medianDuration', () => {
    it.each([
      [[600, 9, 100], 100],
      [[60, 120, 240, 6000], 180],
      [[1, 2], 2],
    ])('of %j minutes is %i minutes', (durations, expected) => {
      expect(summarizeMarch(durations.map(buildAttackLasting)).medianDuration).toBe(
        expected * MINUTE,
      );
    });

    it('excludes the ongoing attack', () => {
      const attacks = [buildAttackLasting(30), buildAttack({ endAt: null })];
      expect(summarizeMarch(attacks).medianDuration).toBe(30 * MINUTE);
    });
  });

  it.each<[Helped[], number | null]>([
    [['yes', 'partly', 'no', 'unknown'], 50],
    [['partly', 'no', 'no', 'no'], 13],
    [['no'], 0],
    [['unknown'], null],
  ])('gives ratings %j a helpedShare of %s', (ratings, expected) => {
    const treatments = ratings.map((helped) => buildTreatmentUse('Tea', { helped }));
    expect(summarizeMarch([buildAttack({ treatments })]).helpedShare).toBe(expected);
  });

  it('aggregates treatmentStats across attacks', () => {
    const nextDay = parseInstant('2026-03-11 01:00');
    const { treatmentStats } = summarizeMarch([
      buildAttack({
        treatments: [buildTreatmentUse('Tea', { helped: 'yes' }), buildTreatmentUse('Ice')],
      }),
      buildAttack({
        treatments: [
          buildTreatmentUse('Tea'),
          buildTreatmentUse('Tea', { helped: 'partly', takenAt: nextDay }),
        ],
      }),
    ]);
    expect(treatmentStats.get('Tea')).toEqual({
      uses: 3,
      days: 2,
      rated: 2,
      helpedYes: 1,
      helpedPartly: 1,
    });
  });

  it('counts each unordered trigger pair once per attack', () => {
    const { pairCounts } = summarizeMarch([
      buildAttack({ triggers: ['A', 'B', 'C'] }),
      buildAttack({ triggers: ['B', 'A'] }),
    ]);
    expect(Object.fromEntries(pairCounts)).toEqual({ 'A|B': 2, 'A|C': 1, 'B|C': 1 });
  });

  it('counts the attacks that have any trigger', () => {
    const attacks = [['A', 'B'], ['A'], []].map((triggers) => buildAttack({ triggers }));
    expect(summarizeMarch(attacks).attacksWithTriggers).toBe(2);
  });
});
