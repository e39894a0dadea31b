import { takenAtNotices, timeNotices } from '../../src/domain/notices';
import { buildDraft, buildTreatmentUse, parseInstant } from '../support/builders';
import { parseTimes } from './fixtures';

const NOW = parseInstant('2026-03-15 12:00');

const LONG_DURATION = 'This attack is over 7 days long. Check its dates.';
const FUTURE_END = 'The end is in the future.';
const OVERLAP = 'This overlaps another attack in your journal.';

describe('timeNotices at 2026-03-15 12:00', () => {
  it.each([
    ['2026-03-01 08:00', '2026-03-08 08:00', []],
    ['2026-03-01 08:00', '2026-03-08 08:01', [LONG_DURATION]],
    ['2026-03-08 11:59', null, [LONG_DURATION]],
    ['2026-03-15 08:00', '2026-03-15 12:06', []],
    ['2026-03-15 08:00', '2026-03-15 12:07', [FUTURE_END]],
    ['2026-03-15 08:00', '2027-03-15 10:00', [LONG_DURATION, FUTURE_END]],
  ])('for %s to %s returns %j', (start, end, expected) => {
    expect(timeNotices(parseTimes(start, end), [], NOW)).toEqual(expected);
  });

  describe('for an attack from 08:00 to 10:00', () => {
    const times = parseTimes('2026-03-15 08:00', '2026-03-15 10:00');

    it.each([
      ['2026-03-15 06:00', '2026-03-15 08:06', []],
      ['2026-03-15 06:00', '2026-03-15 08:07', [OVERLAP]],
      ['2026-03-15 08:30', '2026-03-15 09:00', [OVERLAP]],
      ['2026-03-15 09:53', null, [OVERLAP]],
      ['2026-03-15 09:54', null, []],
    ])('and another from %s to %s returns %j', (start, end, expected) => {
      expect(timeNotices(times, [parseTimes(start, end)], NOW)).toEqual(expected);
    });
  });
});

describe('takenAtNotices for an attack from 2026-03-10 08:00', () => {
  function getNotices(end: string | null, doseTime: string) {
    const treatments = [
      buildTreatmentUse('Nap'),
      buildTreatmentUse('Tea', { takenAt: parseInstant(doseTime) }),
    ];
    return takenAtNotices(buildDraft({ ...parseTimes('2026-03-10 08:00', end), treatments }), NOW);
  }

  it.each([
    ['2026-03-10 10:00', '2026-03-09 07:59'],
    ['2026-03-10 10:00', '2026-03-11 10:01'],
    [null, '2026-03-16 12:01'],
  ])('with end %s flags a dose at %s', (end, doseTime) => {
    expect(getNotices(end, doseTime)).toEqual([
      { field: 'takenAt:1', message: 'This time is more than a day outside the attack.' },
    ]);
  });

  it.each([
    ['2026-03-10 10:00', '2026-03-09 08:00'],
    ['2026-03-10 10:00', '2026-03-11 10:00'],
    [null, '2026-03-15 12:00'],
  ])('with end %s accepts a dose at %s', (end, doseTime) => {
    expect(getNotices(end, doseTime)).toEqual([]);
  });
});
