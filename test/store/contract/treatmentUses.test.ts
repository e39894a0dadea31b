import type { JournalStore } from '../../../src/data/JournalStore';
import type { Attack, TreatmentDraft } from '../../../src/types/journal';
import { HOUR } from '../../../src/utils/time';
import { buildDraft, buildTreatmentUse } from '../../support/builders';
import {
  getErrorCode,
  getItemId,
  getNames,
  readSnapshot,
  reloadAttack,
  STORES,
  type Clock,
} from '../../support/stores';

describe.each(STORES)('$storeName store: treatment uses', ({ setUpStore }) => {
  let store: JournalStore;
  let clock: Clock;
  let attack: Attack;

  beforeEach(async () => {
    ({ store, clock } = await setUpStore());
    attack = await store.saveAttack(buildDraft({ endAt: null }));
  });

  const addUse = (name: string, fields?: Partial<TreatmentDraft>) =>
    store.addTreatmentUse(attack.id, buildTreatmentUse(name, fields));
  const readUses = async () => (await reloadAttack(store, attack)).treatments;

  async function createUnusedTreatment(name: string): Promise<string> {
    const { id } = await store.saveAttack(buildDraft({ treatments: [buildTreatmentUse(name)] }));
    await store.deleteAttack(id);
    return getItemId(store, 'treatment', name);
  }

  describe('addTreatmentUse', () => {
    it('normalizes the use', async () => {
      const { useId } = await addUse(' ibuprofen', { dose: ' 400  mg', takenAt: clock.now() + 1 });
      expect(await readUses()).toMatchObject([
        { id: useId, name: 'Ibuprofen', dose: '400 mg', takenAt: clock.now() },
      ]);
    });

    it('appends after the last use, even if an earlier one was removed', async () => {
      const firstUse = await addUse('Tea');
      await addUse('Nap');
      await store.undoTreatmentUse(firstUse);
      await addUse('Ice');
      expect(getNames(await readUses())).toEqual(['Nap', 'Ice']);
    });

    it('counts each use of the same treatment', async () => {
      await addUse('Tea');
      await addUse('tea');
      expect(await store.listTreatments()).toMatchObject([{ name: 'Tea', useCount: 2 }]);
    });

    it.each([
      ['a blank name', buildTreatmentUse(' ')],
      ['a 41-character dose', buildTreatmentUse('Tea', { dose: 'x'.repeat(41) })],
      ['a NaN takenAt', buildTreatmentUse('Tea', { takenAt: NaN })],
    ])('rejects %s', async (_description, use) => {
      expect(await getErrorCode(store.addTreatmentUse(attack.id, use))).toBe('invalid');
    });
  });

  describe('undoTreatmentUse', () => {
    it('removes only the given use', async () => {
      const firstUse = await addUse('Tea');
      const secondUse = await addUse('Tea');
      await store.undoTreatmentUse(firstUse);
      expect(await readUses()).toMatchObject([{ id: secondUse.useId }]);
    });

    it('deletes the treatment that the use created', async () => {
      await store.undoTreatmentUse(await addUse('Typo'));
      expect(await store.listTreatments()).toEqual([]);
    });

    it('keeps a treatment that existed before the use', async () => {
      await createUnusedTreatment('Tea');
      await store.undoTreatmentUse(await addUse('Tea'));
      expect(await store.listTreatments()).toMatchObject([{ name: 'Tea', useCount: 0 }]);
    });

    it('keeps the treatment that the created one was merged into', async () => {
      const teaId = await createUnusedTreatment('Tea');
      const addedUse = await addUse('Tee');
      await store.mergeItems('treatment', await getItemId(store, 'treatment', 'Tee'), teaId);
      await store.undoTreatmentUse(addedUse);
      expect(await store.listTreatments()).toMatchObject([{ name: 'Tea', useCount: 0 }]);
    });

    it('is idempotent', async () => {
      const addedUse = await addUse('Tea');
      await store.undoTreatmentUse(addedUse);
      const snapshot = await readSnapshot(store);
      clock.advance(HOUR);
      await store.undoTreatmentUse(addedUse);
      expect(await readSnapshot(store)).toEqual(snapshot);
    });
  });

  describe('rateTreatmentUse', () => {
    it('rates only the given use', async () => {
      await addUse('Tea');
      const { useId } = await addUse('Tea');
      await store.rateTreatmentUse(useId, 'partly');
      expect(await readUses()).toMatchObject([{ helped: 'unknown' }, { helped: 'partly' }]);
    });
  });

  it.each<[string, (useId: string) => Promise<unknown>]>([
    ['addTreatmentUse', () => addUse('Ice')],
    ['rateTreatmentUse', (useId) => store.rateTreatmentUse(useId, 'yes')],
    ['undoTreatmentUse', (useId) => store.undoTreatmentUse({ useId, newTreatmentId: null })],
  ])("%s sets the attack's updatedAt", async (_method, applyChange) => {
    const { useId } = await addUse('Tea');
    clock.advance(HOUR);
    await applyChange(useId);
    expect((await reloadAttack(store, attack)).updatedAt).toBe(clock.now());
  });
});
