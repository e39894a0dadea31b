import * as fc from 'fast-check';
import type { CalendarDay } from '../../src/domain/dayCounts';
import { reportMonth } from '../../src/domain/monthReport';
import type { Month } from '../../src/types/journal';
import { MINUTE } from '../../src/utils/time';
import { buildAttack } from '../support/builders';
import { getRunParameters } from '../support/properties';
import { setTimeZone } from '../support/zones';
import {
  computeReferenceDayCounts,
  computeReferenceSummary,
  formatLocalDate,
} from './referenceFigures';

/** Generates whole-minute instants in and around `month`, half of them near local midnight. */
function createInstantArbitrary(month: Month) {
  const [year, monthNumber] = month.split('-').map(Number);
  const minuteOfDay = fc.oneof(fc.nat(1439), fc.constantFrom(0, 1, 59, 60, 1380, 1439));
  return fc
    .tuple(fc.integer({ min: -2, max: 34 }), minuteOfDay)
    .map(([day, minute]) => new Date(year, monthNumber - 1, day, 0, minute).getTime());
}

/** Generates a current time and the attacks that have started by then. */
function createJournalArbitrary(month: Month) {
  const instant = createInstantArbitrary(month);
  const use = fc.record({
    name: fc.constantFrom('Sumatriptan', 'Ibuprofen', 'Cold pack', 'Blue tablets'),
    dose: fc.constant(null),
    takenAt: fc.option(instant, { freq: 2 }),
    helped: fc.constantFrom('yes', 'partly', 'no', 'unknown'),
  });
  const endedAttack = fc
    .record({
      startAt: instant,
      minutes: fc.oneof(
        fc.integer({ min: 1, max: 3000 }),
        fc.constantFrom(1, 60, 1380, 1440, 1500),
      ),
      severity: fc.integer({ min: 1, max: 10 }),
      triggers: fc.shuffledSubarray(['A', 'B', 'C', 'D']),
      treatments: fc.array(use, { maxLength: 3 }),
    })
    .map(({ minutes, ...fields }) =>
      buildAttack({ ...fields, endAt: fields.startAt + minutes * MINUTE }),
    );
  const ongoingAttack = endedAttack.map((attack) => ({ ...attack, endAt: null }));

  return fc
    .tuple(
      instant,
      fc.array(endedAttack, { maxLength: 20, size: 'max' }),
      fc.array(ongoingAttack, { maxLength: 1 }),
    )
    .map(([now, ended, ongoing]) => ({
      now,
      attacks: [...ended, ...ongoing].filter(({ startAt }) => startAt <= now),
    }));
}

/** Maps each local date to its `field`, omitting the days on which that is 0 or null. */
function indexByDate(days: CalendarDay[], field: 'attacksStarted' | 'worstSeverity') {
  return Object.fromEntries(
    days.filter((day) => day[field]).map((day) => [formatLocalDate(day.day), day[field]]),
  );
}

describe.each([
  ['UTC', '2028-02', 'a leap day'],
  ['Europe/Berlin', '2026-03', 'a 23-hour day'],
  ['Europe/Berlin', '2026-10', 'a 25-hour day'],
  ['Asia/Kathmandu', '2026-12', 'offset +05:45'],
  ['America/St_Johns', '2025-11', 'offset -03:30 and a clock change'],
  ['Pacific/Chatham', '2026-09', 'offset +12:45 and a clock change'],
  ['Australia/Lord_Howe', '2026-04', 'a 30-minute clock change'],
  ['America/Asuncion', '2023-10', 'no 00:00 on day 1'],
  ['America/Havana', '2020-11', '00:00 twice on day 1'],
  ['America/Santiago', '2025-04', 'a repeated hour before midnight'],
  ['Pacific/Apia', '2011-12', 'a skipped day'],
])('in %s, %s (%s)', (timeZone, month) => {
  beforeEach(() => setTimeZone(timeZone));

  it('the summary equals the reference', () => {
    const property = fc.property(createJournalArbitrary(month), ({ attacks, now }) => {
      const { summary } = reportMonth(attacks, month, now);
      expect({
        attackCount: summary.attackCount,
        totalHours: summary.totalHours,
        avgSeverity: summary.avgSeverity,
        helpedShare: summary.helpedShare,
        triggerCounts: Object.fromEntries(summary.triggerCounts),
        pairCounts: Object.fromEntries(summary.pairCounts),
      }).toEqual(computeReferenceSummary(attacks, month, now));
    });
    fc.assert(property, getRunParameters(30));
  });

  it('the day counts equal the reference', () => {
    const property = fc.property(createJournalArbitrary(month), ({ attacks, now }) => {
      const { attackDays, medicineDays, days } = reportMonth(attacks, month, now).dayCounts;
      expect({
        attackDays,
        medicineDays,
        startCountByDate: indexByDate(days, 'attacksStarted'),
        severityByDate: indexByDate(days, 'worstSeverity'),
      }).toEqual(computeReferenceDayCounts(attacks, month, now));
    });
    fc.assert(property, getRunParameters(30));
  });
});
