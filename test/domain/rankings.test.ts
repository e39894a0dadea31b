import { reportMonth } from '../../src/domain/monthReport';
import type { Attack } from '../../src/types/journal';
import { buildAttack, buildTreatmentUse, parseInstant } from '../support/builders';
import { buildAttacks } from './fixtures';

const NOW = parseInstant('2026-03-15 12:00');

const getRankings = (attacks: Attack[]) => reportMonth(attacks, '2026-03', NOW).rankings;
const rankTriggerSets = (...triggerSets: string[][]) =>
  getRankings(triggerSets.map((triggers) => buildAttack({ triggers })));
const formatPairs = (...triggerSets: string[][]) =>
  rankTriggerSets(...triggerSets).pairs.map(({ names, count }) => `${names.join(' + ')}: ${count}`);

const THREE_ATTACKS = [['Sleep loss', 'Stress'], ['Stress'], ['Wine', 'Stress', 'Sleep loss']];

describe('the trigger ranking', () => {
  it('gives each trigger its count and percentage, highest first', () => {
    expect(rankTriggerSets(...THREE_ATTACKS).triggers).toMatchObject([
      { name: 'Stress', count: 3, percent: 100 },
      { name: 'Sleep loss', count: 2, percent: 67 },
      { name: 'Wine', count: 1, percent: 33 },
    ]);
  });

  it('breaks ties by name, ignoring case', () => {
    const { triggers } = rankTriggerSets(['Date', 'cheese', 'Beer']);
    expect(triggers.map(({ name }) => name)).toEqual(['Beer', 'cheese', 'Date']);
  });

  it.each([
    [29, 200, 15],
    [1, 8, 13],
  ])('rounds %i of %i attacks to %i percent', (count, attackCount, percent) => {
    const attacks = [
      ...buildAttacks(count, { triggers: ['Wine'] }),
      ...buildAttacks(attackCount - count),
    ];
    expect(getRankings(attacks).triggers).toMatchObject([{ count, percent }]);
  });
});

describe('the pair ranking', () => {
  it('orders pairs by count', () => {
    expect(formatPairs(['A', 'B'], ['Y', 'Z'], ['Z', 'Y'])).toEqual(['Y + Z: 2', 'A + B: 1']);
  });

  it('writes each pair in name order, not in order of frequency', () => {
    expect(formatPairs(...THREE_ATTACKS)[0]).toBe('Sleep loss + Stress: 2');
  });

  it('breaks ties by first name, then second name, ignoring case', () => {
    expect(formatPairs(['D', 'a'], ['c', 'B'], ['c', 'a'])).toEqual([
      'a + c: 1',
      'a + D: 1',
      'B + c: 1',
    ]);
  });

  it('is limited to 10 pairs', () => {
    expect(formatPairs([...'ABCDEF'])).toHaveLength(10);
  });

  it.each(['__proto__', 'a|b', '<b>x</b>', "'); DROP TABLE attacks;--"])(
    'includes the name %s verbatim',
    (name) => {
      const triggers = [
        { id: '1', name },
        { id: '2', name: 'Wine' },
      ];
      expect(getRankings([{ ...buildAttack(), triggers }]).pairs).toMatchObject([
        { names: [name, 'Wine'], count: 1 },
      ]);
    },
  );
});

describe('the trigger map', () => {
  it('is the matrix of pair counts in ranking order', () => {
    expect(rankTriggerSets(...THREE_ATTACKS, ['Yoga']).triggerMap).toMatchObject([
      { name: 'Stress', counts: [null, 2, 1, 0] },
      { name: 'Sleep loss', counts: [2, null, 1, 0] },
      { name: 'Wine', counts: [1, 1, null, 0] },
      { name: 'Yoga', counts: [0, 0, 0, null] },
    ]);
  });

  it('is limited to the top 8 triggers', () => {
    const { triggerMap } = rankTriggerSets([...'ABCDEFGHI'], ['I']);
    expect(triggerMap.map(({ name }) => name)).toEqual([...'IABCDEFG']);
  });
});

it('ranks symptoms by count', () => {
  const attacks = [['Aura', 'Nausea'], ['Nausea']].map((symptoms) => buildAttack({ symptoms }));
  expect(getRankings(attacks).symptoms).toMatchObject([
    { name: 'Nausea', count: 2, percent: 100 },
    { name: 'Aura', count: 1, percent: 50 },
  ]);
});

it('ranks locations under their labels', () => {
  const attacks = [
    buildAttack({ locations: ['behind_eyes', 'neck'] }),
    buildAttack({ locations: ['neck'] }),
  ];
  expect(getRankings(attacks).locations).toMatchObject([
    { name: 'Neck', count: 2 },
    { name: 'Behind eyes', count: 1 },
  ]);
});

it('ranks treatments by uses, not by helped rate', () => {
  const treatments = [
    buildTreatmentUse('Nap'),
    buildTreatmentUse('Ice', { helped: 'yes' }),
    buildTreatmentUse('Tea', { helped: 'partly' }),
    buildTreatmentUse('Tea', { helped: 'no' }),
  ];
  expect(getRankings([buildAttack({ treatments })]).treatments).toMatchObject([
    { name: 'Tea', uses: 2, helpedRate: 25 },
    { name: 'Ice', uses: 1, helpedRate: 100 },
    { name: 'Nap', uses: 1, helpedRate: null },
  ]);
});
