import type { JournalStore } from '../../../src/data/JournalStore';
import { buildDraft, buildTreatmentUse } from '../../support/builders';
import { getErrorCode, listAllAttacks, STORES, type Clock } from '../../support/stores';

describe.each(STORES)('$storeName store: concurrent calls', ({ setUpStore }) => {
  let store: JournalStore;
  let clock: Clock;
  beforeEach(async () => ({ store, clock } = await setUpStore()));

  it('runs a read after earlier writes and before later ones', async () => {
    const [attack, listedAttacks] = await Promise.all([
      store.saveAttack(buildDraft({ triggers: ['Wine'] })),
      listAllAttacks(store),
      store.deleteAll(),
    ]);
    expect(listedAttacks).toEqual([attack]);
  });

  it('keeps an attack that is saved while deleteAll is pending', async () => {
    const [, attack] = await Promise.all([store.deleteAll(), store.saveAttack(buildDraft())]);
    expect(await listAllAttacks(store)).toEqual([attack]);
  });

  it('accepts only the first of two ongoing attacks', async () => {
    const draft = buildDraft({ endAt: null });
    const calls = [store.saveAttack(draft), store.saveAttack(draft)];
    expect(await Promise.all(calls.map(getErrorCode))).toEqual([null, 'invalid']);
  });

  it('creates one item when two attacks introduce the same name', async () => {
    const draft = buildDraft({ triggers: ['Wine'] });
    await Promise.all([store.saveAttack(draft), store.saveAttack(draft)]);
    expect(await store.listTriggers()).toMatchObject([{ name: 'Wine', useCount: 2 }]);
  });

  it('commits the writes before and after a rejected write', async () => {
    await Promise.allSettled(
      [1, 11, 3].map((severity) => store.saveAttack(buildDraft({ severity }))),
    );
    expect(await listAllAttacks(store)).toMatchObject([{ severity: 3 }, { severity: 1 }]);
  });

  it('loses no update to the same attack', async () => {
    const { id, treatments } = await store.saveAttack(
      buildDraft({ severity: 5, endAt: null, treatments: [buildTreatmentUse('Tea')] }),
    );
    await Promise.all([
      store.stepSeverity(id, 1),
      store.endAttack(id, clock.now()),
      store.rateTreatmentUse(treatments[0].id, 'yes'),
      store.addTreatmentUse(id, buildTreatmentUse('Ice')),
      store.stepSeverity(id, 1),
    ]);
    expect(await store.getAttack(id)).toMatchObject({
      endAt: clock.now(),
      severity: 7,
      treatments: [{ name: 'Tea', helped: 'yes' }, { name: 'Ice' }],
    });
  });
});
