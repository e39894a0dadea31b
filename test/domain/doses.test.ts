import { countRecentUses, totalTreatments } from '../../src/domain/doses';
import { newTreatmentDraft } from '../../src/domain/drafts';
import type { TreatmentDraft } from '../../src/types/journal';
import { HOUR } from '../../src/utils/time';
import { buildAttack, buildTreatmentUse, parseInstant } from '../support/builders';
import { buildAttackAt } from './fixtures';

const NOW = parseInstant('2026-03-15 12:00');

describe('newTreatmentDraft', () => {
  it('starts unrated and without a time', () => {
    expect(newTreatmentDraft('Tea', '1 cup')).toEqual({
      name: 'Tea',
      dose: '1 cup',
      takenAt: null,
      helped: 'unknown',
    });
  });
});

describe('countRecentUses at 2026-03-15 12:00', () => {
  it.each([
    ['2026-03-14 12:00', 0],
    ['2026-03-14 12:01', 1],
    ['2026-03-15 12:00', 1],
    ['2026-03-15 12:01', 0],
  ])('counts a use at %s as %i', (doseTime, expected) => {
    const treatments = [buildTreatmentUse('Tea', { takenAt: parseInstant(doseTime) })];
    expect(countRecentUses([buildAttack({ treatments })], NOW).get('Tea') ?? 0).toBe(expected);
  });

  it("dates a use without takenAt by its attack's start", () => {
    const attacks = ['2026-03-14 08:00', '2026-03-14 20:00', '2026-03-15 08:00'].map((start) =>
      buildAttackAt(start, { treatments: [buildTreatmentUse('Tea')] }),
    );
    expect(countRecentUses(attacks, NOW).get('Tea')).toBe(2);
  });
});

describe('totalTreatments', () => {
  const getTotals = (...uses: Partial<TreatmentDraft>[]) =>
    totalTreatments(buildAttack({ treatments: uses.map((use) => buildTreatmentUse('Tea', use)) }));

  it('counts the uses of each treatment', () => {
    expect(getTotals({ name: 'Tea' }, { name: 'Ice' }, { name: 'Tea' })).toMatchObject([
      { name: 'Tea', count: 2 },
      { name: 'Ice', count: 1 },
    ]);
  });

  it.each([
    ['50 mg', '50 mg'],
    ['100 mg', null],
    [null, null],
  ])('reports doses "50 mg" and %j as %j', (secondDose, expected) => {
    expect(getTotals({ dose: '50 mg' }, { dose: secondDose })).toMatchObject([{ dose: expected }]);
  });

  it('reports the latest takenAt', () => {
    expect(getTotals({ takenAt: NOW }, { takenAt: NOW - HOUR }, { takenAt: null })).toMatchObject([
      { lastTakenAt: NOW },
    ]);
  });

  it('reports no time if no use has one', () => {
    expect(getTotals({ takenAt: null })).toMatchObject([{ lastTakenAt: null }]);
  });
});
