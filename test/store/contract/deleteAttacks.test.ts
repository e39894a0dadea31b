import type { JournalStore } from '../../../src/data/JournalStore';
import type { Attack } from '../../../src/types/journal';
import { buildDraft, buildTreatmentUse } from '../../support/builders';
import {
  getErrorCode,
  ITEM_KINDS,
  listAllAttacks,
  listItems,
  readSnapshot,
  STORES,
  type Clock,
} from '../../support/stores';

const DRAFT = buildDraft({
  triggers: ['Wine'],
  symptoms: ['Aura'],
  treatments: [buildTreatmentUse('Tea', { dose: '1 cup' })],
  notes: 'Same notes',
});

describe.each(STORES)('$storeName store: deleting', ({ setUpStore }) => {
  let store: JournalStore;
  let clock: Clock;
  beforeEach(async () => ({ store, clock } = await setUpStore()));

  describe('deleteAttack', () => {
    let retainedAttack: Attack;
    let deletedAttack: Attack;

    beforeEach(async () => {
      retainedAttack = await store.saveAttack(DRAFT);
      deletedAttack = await store.saveAttack(DRAFT);
      await store.deleteAttack(deletedAttack.id);
    });

    it('keeps another attack with the same text', async () => {
      expect(await listAllAttacks(store)).toEqual([retainedAttack]);
    });

    it.each(ITEM_KINDS)('decrements the use count of its %s', async (kind) => {
      expect(await listItems(store, kind)).toMatchObject([{ useCount: 1 }]);
    });

    it('is idempotent', async () => {
      const snapshot = await readSnapshot(store);
      await store.deleteAttack(deletedAttack.id);
      expect(await readSnapshot(store)).toEqual(snapshot);
    });

    it.each<[string, () => Promise<unknown>]>([
      ['endAttack', () => store.endAttack(deletedAttack.id, clock.now())],
      ['setEnd', () => store.setEnd(deletedAttack.id, null)],
      ['stepSeverity', () => store.stepSeverity(deletedAttack.id, 1)],
      ['addTreatmentUse', () => store.addTreatmentUse(deletedAttack.id, buildTreatmentUse('Tea'))],
      ['rateTreatmentUse', () => store.rateTreatmentUse(deletedAttack.treatments[0].id, 'yes')],
    ])('makes %s reject with not_found', async (_method, callMethod) => {
      expect(await getErrorCode(callMethod())).toBe('not_found');
    });
  });

  describe('deleteAll', () => {
    beforeEach(async () => {
      const { id } = await store.saveAttack({ ...DRAFT, endAt: null });
      await store.endAttack(id, clock.now());
      await store.saveAttack({ ...DRAFT, endAt: null });
      await store.deleteAll();
    });

    it('empties the store', async () => {
      expect(await readSnapshot(store)).toEqual({
        attacks: [],
        ongoing: null,
        justEnded: null,
        firstStart: null,
        triggers: [],
        symptoms: [],
        treatments: [],
      });
    });

    it('lets a deleted name be created again in another spelling', async () => {
      await store.saveAttack(buildDraft({ triggers: ['WINE'] }));
      expect(await store.listTriggers()).toMatchObject([{ name: 'WINE', useCount: 1 }]);
    });
  });
});
