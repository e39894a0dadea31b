import { draftErrors } from '../../src/domain/validation';
import type { AttackDraft } from '../../src/types/journal';
import { MINUTE } from '../../src/utils/time';
import { buildDraft, buildTreatmentUse, parseInstant } from '../support/builders';

const NOW = parseInstant('2026-03-15 12:00');
const LONG_LINE = 'x'.repeat(41);
const LONG_LINE_MESSAGE = 'Too long: 41 characters. The limit is 40.';

describe('draftErrors', () => {
  it.each<[string, string, Partial<AttackDraft>]>([
    ['severity', 'Choose a severity from 1 to 10.', { severity: 11 }],
    [
      'start',
      "The start can't be more than 5 minutes in the future.",
      { startAt: NOW + 6 * MINUTE },
    ],
    ['end', 'The end must be after the start.', { startAt: NOW, endAt: NOW }],
    ['trigger', LONG_LINE_MESSAGE, { triggers: ['Wine', LONG_LINE] }],
    ['symptom', LONG_LINE_MESSAGE, { symptoms: [LONG_LINE] }],
    ['treatment', 'Enter a name.', { treatments: [buildTreatmentUse('')] }],
    [
      'dose:1',
      LONG_LINE_MESSAGE,
      { treatments: [buildTreatmentUse('Tea'), buildTreatmentUse('Tea', { dose: LONG_LINE })] },
    ],
    [
      'takenAt:0',
      'Enter a date and a time.',
      { treatments: [buildTreatmentUse('Tea', { takenAt: NaN })] },
    ],
    ['notes', 'Too long: 2,001 characters. The limit is 2,000.', { notes: '🤕'.repeat(2001) }],
    ['notes', 'Too long: 1,000,000 characters. The limit is 2,000.', { notes: 'x'.repeat(1e6) }],
  ])('reports on %s: %s', (field, message, fields) => {
    expect(draftErrors(buildDraft(fields), NOW, false)).toEqual([{ field, message }]);
  });

  it.each<[string, Partial<AttackDraft>]>([
    ['severity 1', { severity: 1 }],
    ['severity 10', { severity: 10 }],
    ['a start 5 minutes ahead', { startAt: NOW + 5 * MINUTE }],
    ['a duration of one minute', { startAt: NOW, endAt: NOW + MINUTE }],
    ['no end', { endAt: null }],
    ['2,000 emoji of notes', { notes: '🤕'.repeat(2000) }],
  ])('accepts %s', (_description, fields) => {
    expect(draftErrors(buildDraft(fields), NOW, false)).toEqual([]);
  });

  it("lists errors in the order of the form's fields", () => {
    const draft = buildDraft({
      notes: 'x'.repeat(2001),
      triggers: [LONG_LINE],
      startAt: NOW + 6 * MINUTE,
      endAt: NOW,
    });
    expect(draftErrors(draft, NOW, false).map(({ field }) => field)).toEqual([
      'start',
      'end',
      'trigger',
      'notes',
    ]);
  });

  describe('while another attack is ongoing', () => {
    it('requires an end', () => {
      expect(draftErrors(buildDraft({ endAt: null }), NOW, true)).toEqual([
        { field: 'end', message: 'Another attack is already ongoing. Give this one an end.' },
      ]);
    });

    it('accepts an ended attack', () => {
      expect(draftErrors(buildDraft(), NOW, true)).toEqual([]);
    });
  });
});
