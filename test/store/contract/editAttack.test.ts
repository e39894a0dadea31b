import type { JournalStore } from '../../../src/data/JournalStore';
import { draftOf } from '../../../src/domain/drafts';
import type { Attack, AttackDraft, TreatmentDraft } from '../../../src/types/journal';
import { HOUR } from '../../../src/utils/time';
import { buildDraft, buildTreatmentUse, parseInstant } from '../../support/builders';
import {
  getErrorCode,
  listAllAttacks,
  reloadAttack,
  STORES,
  type Clock,
} from '../../support/stores';

describe.each(STORES)('$storeName store: editing an attack', ({ setUpStore }) => {
  let store: JournalStore;
  let clock: Clock;
  let attack: Attack;
  let use: TreatmentDraft;

  beforeEach(async () => {
    ({ store, clock } = await setUpStore());
    attack = await store.saveAttack(
      buildDraft({
        triggers: ['Heat', 'Wine'],
        symptoms: ['Aura'],
        treatments: [buildTreatmentUse('Tea', { dose: '1 cup' })],
        notes: 'Original',
      }),
    );
    [use] = draftOf(attack).treatments;
    clock.advance(HOUR);
  });

  const editAttack = (fields: Partial<AttackDraft>) =>
    store.saveAttack({ ...draftOf(attack), ...fields });

  it('updates the existing record', async () => {
    await editAttack({ severity: 9 });
    expect(await listAllAttacks(store)).toEqual([
      { ...attack, severity: 9, updatedAt: clock.now() },
    ]);
  });

  it.each<Partial<AttackDraft>>([
    { startAt: parseInstant('2026-03-09 08:00') },
    { endAt: null },
    { locations: ['temples'] },
    { triggers: ['Wine', 'Heat'] },
    { triggers: ['Noise', 'Wine'] },
    { symptoms: [] },
    { treatments: [] },
    { notes: 'Edited' },
    { notes: '' },
  ])('changes only %j', async (fields) => {
    await editAttack(fields);
    expect(draftOf(await reloadAttack(store, attack))).toEqual({ ...draftOf(attack), ...fields });
  });

  it('recomputes the use counts of added and removed items', async () => {
    await editAttack({ triggers: ['Noise', 'Wine'] });
    expect(await store.listTriggers()).toMatchObject([
      { name: 'Noise', useCount: 1 },
      { name: 'Wine', useCount: 1 },
      { name: 'Heat', useCount: 0 },
    ]);
  });

  it.each<Partial<TreatmentDraft>>([
    { name: 'Ice' },
    { dose: '2 cups' },
    { dose: null },
    { takenAt: parseInstant('2026-03-10 08:30') },
    { helped: 'no' },
  ])('applies %j to a treatment use under its existing id', async (fields) => {
    const treatments = [{ ...use, ...fields }];
    expect(await editAttack({ treatments })).toMatchObject({ treatments });
  });

  it('assigns a new id to the second of two uses with the same id', async () => {
    const { treatments } = await editAttack({ treatments: [use, use] });
    expect(treatments.map(({ id }) => id === use.id)).toEqual([true, false]);
  });

  it('assigns a new id to a use whose id belongs to another attack', async () => {
    const { treatments } = await store.saveAttack(buildDraft({ treatments: [use] }));
    expect(treatments[0].id).not.toBe(use.id);
  });

  it('rejects an invalid edit without changing the attack', async () => {
    expect(await getErrorCode(editAttack({ notes: '', endAt: attack.startAt }))).toBe('invalid');
    expect(await store.getAttack(attack.id)).toEqual(attack);
  });

  it('does not recreate a deleted attack', async () => {
    await store.deleteAttack(attack.id);
    expect(await getErrorCode(editAttack({ severity: 9 }))).toBe('not_found');
    expect(await store.getAttack(attack.id)).toBeNull();
  });
});
