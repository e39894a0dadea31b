import type { JournalStore } from '../../../src/data/JournalStore';
import { draftOf } from '../../../src/domain/drafts';
import type { TreatmentDraft } from '../../../src/types/journal';
import { buildDraft, buildTreatmentUse, parseInstant } from '../../support/builders';
import { getErrorCode, getItemId, reloadAttack, STORES } from '../../support/stores';

describe.each(STORES)('$storeName store: treatments', ({ setUpStore }) => {
  let store: JournalStore;
  beforeEach(async () => ({ store } = await setUpStore()));

  const saveUses = (...treatments: TreatmentDraft[]) =>
    store.saveAttack(buildDraft({ treatments }));
  const getTreatmentId = (name: string) => getItemId(store, 'treatment', name);
  const mergeTreatments = async (fromName: string, intoName: string) =>
    store.mergeItems('treatment', await getTreatmentId(fromName), await getTreatmentId(intoName));

  describe('type', () => {
    it.each([
      ['sumatriptan 50mg', 'triptan'],
      ['Blue tablets', null],
    ])('of a new treatment %j is %s', async (name, type) => {
      await saveUses(buildTreatmentUse(name));
      expect(await store.listTreatments()).toMatchObject([{ type }]);
    });

    it.each(['opioid', null] as const)('stays %s on later uses once it is set', async (type) => {
      await saveUses(buildTreatmentUse('Ibuprofen'));
      await store.setTreatmentType(await getTreatmentId('Ibuprofen'), type);
      const { treatments } = await saveUses(buildTreatmentUse('Ibuprofen'));
      expect(treatments).toMatchObject([{ type }]);
    });

    it('applies to past uses once it is set', async () => {
      const attack = await saveUses(buildTreatmentUse('Blue tablets'));
      await store.setTreatmentType(await getTreatmentId('Blue tablets'), 'triptan');
      expect((await reloadAttack(store, attack)).treatments).toMatchObject([{ type: 'triptan' }]);
    });

    it('cannot be set for an unknown id', async () => {
      expect(await getErrorCode(store.setTreatmentType('unknown', 'ergot'))).toBe('not_found');
    });

    it.each([
      ['Blue tablets', 'triptan'],
      ['Naproxen', 'simple_painkiller'],
    ])('of %j renamed to "Maxalt" is %s', async (name, type) => {
      await saveUses(buildTreatmentUse(name));
      await store.renameItem('treatment', await getTreatmentId(name), 'Maxalt');
      expect(await store.listTreatments()).toMatchObject([{ type }]);
    });

    it.each([
      ['Blue tablets', 'triptan'],
      ['Naproxen', 'simple_painkiller'],
    ])('of %j after "Imigran" is merged into it is %s', async (name, type) => {
      await saveUses(buildTreatmentUse('Imigran'), buildTreatmentUse(name));
      await mergeTreatments('Imigran', name);
      expect(await store.listTreatments()).toMatchObject([{ name, type }]);
    });
  });

  describe('merging A into B', () => {
    const USE_FIELDS = {
      dose: '50 mg',
      takenAt: parseInstant('2026-03-10 08:30'),
      helped: 'yes',
    } as const;
    const useOfA = buildTreatmentUse('A', USE_FIELDS);
    const useOfB = buildTreatmentUse('B', USE_FIELDS);

    it('removes a use of A with the dose, time and rating of a use of B', async () => {
      const attack = await saveUses(useOfA, useOfB);
      await mergeTreatments('A', 'B');
      expect((await reloadAttack(store, attack)).treatments).toEqual([attack.treatments[1]]);
    });

    it.each<Partial<TreatmentDraft>>([
      { dose: '100 mg' },
      { dose: null },
      { takenAt: parseInstant('2026-03-10 08:31') },
      { takenAt: null },
      { helped: 'no' },
    ])('keeps a use of A that differs by %j', async (fields) => {
      const attack = await saveUses({ ...useOfA, ...fields }, useOfB);
      await mergeTreatments('A', 'B');
      const { treatments } = await reloadAttack(store, attack);
      expect(treatments).toMatchObject([{ ...useOfB, ...fields }, useOfB]);
    });

    it('keeps identical uses of A if the use of B is on another attack', async () => {
      await saveUses(useOfB);
      const attack = await saveUses(useOfA, useOfA);
      await mergeTreatments('A', 'B');
      expect((await reloadAttack(store, attack)).treatments).toMatchObject([useOfB, useOfB]);
    });
  });

  describe('lastDose', () => {
    const readLastDose = async () => (await store.listTreatments())[0].lastDose;
    const saveDose = (date: string, dose: string | null) =>
      store.saveAttack(
        buildDraft({
          startAt: parseInstant(`${date} 08:00`),
          treatments: [buildTreatmentUse('Tea', { dose })],
        }),
      );

    it('is null if no use has a dose', async () => {
      await saveDose('2026-03-11', null);
      expect(await readLastDose()).toBeNull();
    });

    it('is the dose taken last, not the dose entered last', async () => {
      await saveDose('2026-03-12', 'later');
      await saveDose('2026-03-11', 'earlier');
      expect(await readLastDose()).toBe('later');
    });

    it('ignores a later use without a dose', async () => {
      await saveDose('2026-03-11', 'earlier');
      await saveDose('2026-03-12', null);
      expect(await readLastDose()).toBe('earlier');
    });

    it('follows an edited start', async () => {
      await saveDose('2026-03-11', 'unedited');
      const attack = await saveDose('2026-03-12', 'edited');
      await store.saveAttack({ ...draftOf(attack), startAt: parseInstant('2026-03-01 08:00') });
      expect(await readLastDose()).toBe('unedited');
    });

    it('reverts when the latest attack is deleted', async () => {
      await saveDose('2026-03-11', 'earlier');
      const attack = await saveDose('2026-03-12', 'later');
      await store.deleteAttack(attack.id);
      expect(await readLastDose()).toBe('earlier');
    });

    it('breaks a tie within an attack by position', async () => {
      await saveUses(
        buildTreatmentUse('Tea', { dose: '3' }),
        buildTreatmentUse('Tea', { dose: '2' }),
      );
      expect(await readLastDose()).toBe('2');
    });

    it('breaks a tie between attacks by entry order', async () => {
      await saveDose('2026-03-11', '3');
      await saveDose('2026-03-11', '2');
      expect(await readLastDose()).toBe('2');
    });
  });
});
