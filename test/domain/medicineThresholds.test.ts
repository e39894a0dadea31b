import { reportMonth } from '../../src/domain/monthReport';
import type { Attack } from '../../src/types/journal';
import { buildAttack, buildTreatmentUse, parseInstant } from '../support/builders';

const MIXED = 'Headache medicines of more than one type';

/** Builds one attack treated with `name` on each of `dayCount` days of January from `firstDay`. */
function buildDailyUses(name: string, dayCount: number, firstDay = 1): Attack[] {
  return Array.from({ length: dayCount }, (_, index) =>
    buildAttack({
      startAt: new Date(2026, 0, firstDay + index, 8).getTime(),
      treatments: [buildTreatmentUse(name)],
    }),
  );
}

function getThresholds(...attackGroups: Attack[][]) {
  return reportMonth(attackGroups.flat(), '2026-01', parseInstant('2026-03-15 12:00')).thresholds;
}

describe.each([
  ['Sumatriptan', 'Triptans', 10],
  ['Ergotamine', 'Ergots', 10],
  ['Tramadol', 'Opioids', 10],
  ['Excedrin', 'Combination painkillers', 10],
  ['Ibuprofen', 'Simple painkillers', 15],
])('%s alone', (name, medicines, threshold) => {
  it(`reaches no threshold on ${threshold - 1} days`, () => {
    expect(getThresholds(buildDailyUses(name, threshold - 1))).toEqual([]);
  });

  it(`reaches its threshold on ${threshold} days`, () => {
    expect(getThresholds(buildDailyUses(name, threshold))).toEqual([
      { medicines, threshold, days: threshold },
    ]);
  });
});

describe('several medicines', () => {
  it('reach the mixed threshold with a triptan on 6 days and Ibuprofen on 4 others', () => {
    expect(
      getThresholds(buildDailyUses('Sumatriptan', 6), buildDailyUses('Ibuprofen', 4, 7)),
    ).toEqual([{ medicines: MIXED, threshold: 10, days: 10 }]);
  });

  it('count a day with two types once', () => {
    expect(getThresholds(buildDailyUses('Sumatriptan', 9), buildDailyUses('Ibuprofen', 9))).toEqual(
      [],
    );
  });

  it('of the same type share one count', () => {
    expect(getThresholds(buildDailyUses('Sumatriptan', 6), buildDailyUses('Maxalt', 5, 7))).toEqual(
      [{ medicines: 'Triptans', threshold: 10, days: 11 }],
    );
  });

  it.each(['Rimegepant', 'Cold pack', 'Blue tablets'])(
    'exclude %s from the mixed count',
    (name) => {
      expect(
        getThresholds(
          buildDailyUses('Sumatriptan', 5),
          buildDailyUses('Ibuprofen', 4, 6),
          buildDailyUses(name, 20, 10),
        ),
      ).toEqual([]);
    },
  );

  it('omit the mixed threshold when one type already accounts for the same days', () => {
    expect(
      getThresholds(buildDailyUses('Sumatriptan', 10), buildDailyUses('Ibuprofen', 2)),
    ).toEqual([{ medicines: 'Triptans', threshold: 10, days: 10 }]);
  });

  it('report every threshold that is reached', () => {
    expect(
      getThresholds(buildDailyUses('Sumatriptan', 10), buildDailyUses('Ibuprofen', 2, 11)),
    ).toEqual([
      { medicines: 'Triptans', threshold: 10, days: 10 },
      { medicines: MIXED, threshold: 10, days: 12 },
    ]);
  });
});

it('10 triptan days that span two months reach no threshold', () => {
  expect(getThresholds(buildDailyUses('Sumatriptan', 10, 23))).toEqual([]);
});
