import type { JournalStore } from '../../../src/data/JournalStore';
import { draftOf } from '../../../src/domain/drafts';
import type { AttackDraft } from '../../../src/types/journal';
import { DAY, HOUR, MINUTE } from '../../../src/utils/time';
import { buildDraft, buildTreatmentUse, parseInstant } from '../../support/builders';
import { getErrorCode, getNames, readSnapshot, STORES, type Clock } from '../../support/stores';

const START_AT = parseInstant('2026-03-10 08:00');
const ANY_ID = expect.stringMatching(/^.{21}$/);

describe.each(STORES)('$storeName store: saving a new attack', ({ setUpStore }) => {
  let store: JournalStore;
  let clock: Clock;
  beforeEach(async () => ({ store, clock } = await setUpStore()));

  const saveAttack = (fields: Partial<AttackDraft> = {}) =>
    store.saveAttack(buildDraft({ startAt: START_AT, ...fields }));

  it('stores every field', async () => {
    const use = buildTreatmentUse('Sumatriptan', {
      dose: '50 mg',
      takenAt: START_AT + HOUR,
      helped: 'partly',
    });
    const { id } = await saveAttack({
      severity: 7,
      locations: ['left', 'neck'],
      triggers: ['Wine'],
      symptoms: ['Aura'],
      treatments: [use],
      notes: 'Woke with it.',
    });

    expect(await store.getAttack(id)).toEqual({
      id: ANY_ID,
      startAt: START_AT,
      endAt: START_AT + 2 * HOUR,
      severity: 7,
      locations: ['left', 'neck'],
      triggers: [{ id: ANY_ID, name: 'Wine' }],
      symptoms: [{ id: ANY_ID, name: 'Aura' }],
      treatments: [{ ...use, id: ANY_ID, attackId: id, treatmentId: ANY_ID, type: 'triptan' }],
      notes: 'Woke with it.',
      createdAt: clock.now(),
      updatedAt: clock.now(),
    });
  });

  it('returns the stored attack', async () => {
    const attack = await saveAttack({ triggers: [' wine '] });
    expect(attack).toEqual(await store.getAttack(attack.id));
  });

  it('keeps items in the order of the draft', async () => {
    const { triggers } = await saveAttack({ triggers: ['Wine', 'Heat', 'Noise'] });
    expect(getNames(triggers)).toEqual(['Wine', 'Heat', 'Noise']);
  });

  it('floors every time to the minute', async () => {
    const attack = await saveAttack({
      startAt: START_AT + 44_000,
      endAt: START_AT + HOUR + 1,
      treatments: [buildTreatmentUse('Tea', { takenAt: START_AT + 59_999 })],
    });
    expect(attack).toMatchObject({
      startAt: START_AT,
      endAt: START_AT + HOUR,
      treatments: [{ takenAt: START_AT }],
    });
  });

  it('stores each location once, in display order', async () => {
    const { locations } = await saveAttack({ locations: ['neck', 'left', 'neck'] });
    expect(locations).toEqual(['left', 'neck']);
  });

  it('links a trigger once if the draft repeats it', async () => {
    const { triggers } = await saveAttack({ triggers: ['Wine', 'wine'] });
    expect(getNames(triggers)).toEqual(['Wine']);
  });

  it('ignores a blank trigger', async () => {
    expect(await saveAttack({ triggers: [' '] })).toMatchObject({ triggers: [] });
  });

  it('stores a blank dose as null', async () => {
    const attack = await saveAttack({ treatments: [buildTreatmentUse('Tea', { dose: '  ' })] });
    expect(attack.treatments).toMatchObject([{ dose: null }]);
  });

  it('drops control characters from notes, except line breaks and tabs', async () => {
    const { notes } = await saveAttack({ notes: ' before\0after\r\n\tend ' });
    expect(notes).toBe(' beforeafter\n\tend ');
  });

  it('stores text at its limit, counted in code points', async () => {
    const notes = '🤕é'.repeat(1000);
    const line = '🤕'.repeat(40);
    const attack = await saveAttack({
      notes,
      treatments: [buildTreatmentUse(line, { dose: line })],
    });
    expect(attack).toMatchObject({ notes, treatments: [{ name: line, dose: line }] });
  });

  it.each([
    '__proto__',
    'a|b',
    '<b>x</b>',
    "'); DROP TABLE attacks;--",
    '007',
    '1e3',
    'null',
    '["a"]',
    '{"a":1}',
    '"\\u0041\\"',
    '👩‍⚕️',
    'صداع',
  ])('stores %s verbatim in every text field', async (text) => {
    const fields = {
      notes: text,
      triggers: [text],
      symptoms: [text],
      treatments: [buildTreatmentUse(text, { dose: text })],
    };
    expect(draftOf(await saveAttack(fields))).toMatchObject(fields);
  });

  it.each<[string, Partial<AttackDraft>]>([
    ['an end equal to the start', { endAt: START_AT }],
    ['an end before the start', { endAt: START_AT - MINUTE }],
    ["an end within the start's minute", { endAt: START_AT + 59_000 }],
    ['a start 6 minutes ahead', { startAt: parseInstant('2026-03-15 12:06') }],
    ['a NaN start', { startAt: NaN, endAt: null }],
    ['a NaN end', { endAt: NaN }],
    ['a NaN takenAt', { treatments: [buildTreatmentUse('Tea', { takenAt: NaN })] }],
    ['severity 0', { severity: 0 }],
    ['severity 11', { severity: 11 }],
    ['severity 5.5', { severity: 5.5 }],
    ['2,001 characters of notes', { notes: '🤕'.repeat(2001) }],
    ['1 MB of notes', { notes: 'x'.repeat(1_000_000) }],
    ['a 41-character trigger', { triggers: ['x'.repeat(41)] }],
    ['a 41-character symptom', { symptoms: ['x'.repeat(41)] }],
    ['a 41-character treatment', { treatments: [buildTreatmentUse('x'.repeat(41))] }],
    ['a 41-character dose', { treatments: [buildTreatmentUse('Tea', { dose: 'x'.repeat(41) })] }],
    ['a blank treatment name', { treatments: [buildTreatmentUse(' ')] }],
  ])('rejects %s without storing anything', async (_description, fields) => {
    const snapshot = await readSnapshot(store);
    expect(await getErrorCode(saveAttack({ triggers: ['New'], ...fields }))).toBe('invalid');
    expect(await readSnapshot(store)).toEqual(snapshot);
  });

  it.each<[string, Partial<AttackDraft>]>([
    ['a start 5 minutes ahead', { startAt: parseInstant('2026-03-15 12:05') }],
    ['an end in the future', { endAt: parseInstant('2026-03-16 12:00') }],
    ['a duration over 7 days', { startAt: START_AT - 8 * DAY, endAt: START_AT }],
    [
      'a dose 9 days before the start',
      { treatments: [buildTreatmentUse('Tea', { takenAt: START_AT - 9 * DAY })] },
    ],
  ])('accepts %s', async (_description, fields) => {
    expect(await saveAttack(fields)).toMatchObject(fields);
  });

  it('accepts an overlap with another attack', async () => {
    await saveAttack();
    expect(await getErrorCode(saveAttack({ startAt: START_AT + HOUR }))).toBeNull();
  });
});
