import { durationOf, endAsOf, suggestEnd, suggestEndAfterUses } from '../../src/domain/attackTimes';
import { cleanDraft, draftOf, newDraft } from '../../src/domain/drafts';
import { formatDuration } from '../../src/utils/format';
import { buildAttack, buildTreatmentUse, parseInstant } from '../support/builders';
import { setTimeZone } from '../support/zones';
import { parseTimes } from './fixtures';

const NOW = parseInstant('2026-03-15 12:00:30');

describe('durationOf', () => {
  it.each([
    ['an ended attack', '2026-03-01 08:00', '2026-03-04 09:05', '73:05'],
    ['an ongoing attack', '2026-03-15 10:00', null, '2:00'],
    ['an ongoing attack that starts in the future', '2026-03-15 12:04', null, '0:00'],
  ])('measures %s', (_description, start, end, expected) => {
    expect(formatDuration(durationOf(parseTimes(start, end), NOW))).toBe(expected);
  });

  it.each([
    ['2026-03-28 23:00', '2026-03-29 07:00', '7:00'],
    ['2026-10-24 23:00', '2026-10-25 07:00', '9:00'],
  ])('measures %s to %s in Berlin as %s', (start, end, expected) => {
    setTimeZone('Europe/Berlin');
    expect(formatDuration(durationOf(parseTimes(start, end), NOW))).toBe(expected);
  });

  it('measures 1:30 for a draft opened at 09:30:44 and ended at 11:00', () => {
    const { startAt } = newDraft(parseInstant('2026-03-15 09:30:44'));
    const endAt = parseInstant('2026-03-15 11:00');
    expect(formatDuration(durationOf({ startAt, endAt }, NOW))).toBe('1:30');
  });
});

describe('endAsOf at 12:00:30', () => {
  it.each([
    ['10:00', '12:00'],
    ['12:00', '12:01'],
    ['12:04', '12:05'],
  ])('ends an attack from %s at %s', (start, expectedEnd) => {
    expect(endAsOf(parseInstant(`2026-03-15 ${start}`), NOW)).toBe(
      parseInstant(`2026-03-15 ${expectedEnd}`),
    );
  });
});

describe('suggestEnd', () => {
  it.each([
    ['now for a start under a day ago', '2026-03-14 12:01', '2026-03-15 12:00'],
    ['four hours after a start a day ago', '2026-03-14 12:00', '2026-03-14 16:00'],
    ['one minute after a start in the current minute', '2026-03-15 12:00', '2026-03-15 12:01'],
  ])('returns %s', (_description, start, expectedEnd) => {
    expect(suggestEnd(parseInstant(start), parseInstant('2026-03-15 12:00'))).toBe(
      parseInstant(expectedEnd),
    );
  });
});

describe('cleanDraft', () => {
  it('preserves both occurrences of the repeated autumn hour', () => {
    setTimeZone('Europe/Berlin');
    const times = parseTimes('2026-10-25 02:30+02:00', '2026-10-25 02:30+01:00');
    expect(cleanDraft(draftOf(buildAttack(times)))).toMatchObject(times);
  });
});

describe('suggestEndAfterUses, for an attack that started on 14 March at 10:00', () => {
  it.each([
    ['within the first 4 hours', '2026-03-14 11:00', '2026-03-14 14:00'],
    ['after the first 4 hours', '2026-03-15 11:00', '2026-03-15 11:00'],
    ['in the future', '2026-03-16 11:00', '2026-03-14 14:00'],
  ])('handles a use %s', (_description, takenAt, expected) => {
    const attack = buildAttack({
      startAt: parseInstant('2026-03-14 10:00'),
      endAt: null,
      treatments: [buildTreatmentUse('Tea', { takenAt: parseInstant(takenAt) })],
    });
    expect(suggestEndAfterUses(attack, NOW)).toBe(parseInstant(expected));
  });
});
