import type { JournalStore } from '../../../src/data/JournalStore';
import { draftOf } from '../../../src/domain/drafts';
import type { Attack } from '../../../src/types/journal';
import { buildDraft, buildTreatmentUse } from '../../support/builders';
import { listAllAttacks, STORES } from '../../support/stores';

describe.each(STORES)('$storeName store: search', ({ setUpStore }) => {
  let store: JournalStore;
  let attack: Attack;

  beforeEach(async () => {
    ({ store } = await setUpStore());
    attack = await store.saveAttack(
      buildDraft({
        notes: 'Café, 100% awful\nDidn’t feel “ok”',
        triggers: ['Ёлка'],
        symptoms: ['Übelkeit'],
        treatments: [buildTreatmentUse('Sumatriptan', { dose: '50 mg' })],
      }),
    );
    await store.saveAttack(buildDraft({ triggers: ['Noise'] }));
  });

  it.each(['cafe', 'CAFÉ', '100%', 'awf', "didn't", '"ok"'])('finds %j in notes', async (query) => {
    expect(await listAllAttacks(store, query)).toEqual([attack]);
  });

  it.each(['елка', 'ubelkeit', 'TRIPTAN'])('finds %j in a name', async (query) => {
    expect(await listAllAttacks(store, query)).toEqual([attack]);
  });

  it('matches terms in any order, across fields', async () => {
    expect(await listAllAttacks(store, 'suma awful  ёлка')).toEqual([attack]);
  });

  it('requires every term on the same attack', async () => {
    expect(await listAllAttacks(store, 'cafe noise')).toEqual([]);
  });

  it.each(['_', 'c%e', 'c*', '\\', "' OR 1=1 --"])('treats %j as literal text', async (query) => {
    expect(await listAllAttacks(store, query)).toEqual([]);
  });

  it('does not search doses', async () => {
    expect(await listAllAttacks(store, 'mg')).toEqual([]);
  });

  it('returns every attack for a blank query', async () => {
    expect(await listAllAttacks(store, ' ')).toHaveLength(2);
  });

  it('accepts the 50 terms that fit in the search field', async () => {
    const notes = 'abcdefghijklmnopqrstuvwxyz0123456789абвгдежзиклмно';
    const match = await store.saveAttack(buildDraft({ notes }));
    expect(await listAllAttacks(store, [...notes].join(' '))).toEqual([match]);
  });

  it('applies the offset to the distinct matches', async () => {
    await store.saveAttack(buildDraft({ notes: 'cafe', triggers: ['Cafe', 'Loud cafe'] }));
    expect(await store.pageAttacks({ offset: 1, limit: 5, search: 'cafe' })).toEqual([attack]);
  });

  it('searches only the current notes after an edit', async () => {
    await store.saveAttack({ ...draftOf(attack), notes: 'Calm' });
    expect(await listAllAttacks(store, 'calm')).toHaveLength(1);
    expect(await listAllAttacks(store, 'awful')).toEqual([]);
  });

  it('searches only the current name after a rename', async () => {
    await store.renameItem('trigger', attack.triggers[0].id, 'Pine');
    expect(await listAllAttacks(store, 'pine')).toHaveLength(1);
    expect(await listAllAttacks(store, 'елка')).toEqual([]);
  });
});
