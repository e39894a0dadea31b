import { buildDraft, createSources } from '../support/builders';
import { createMemoryStore } from '../support/memoryStore';
import { getErrorCode, listAllAttacks } from '../support/stores';

describe('the memory store after failNextWrite', () => {
  let store: ReturnType<typeof createMemoryStore>;

  beforeEach(() => {
    store = createMemoryStore(createSources());
    store.failNextWrite();
  });

  it('rejects the next write, even after a read', async () => {
    await listAllAttacks(store);
    expect(await getErrorCode(store.saveAttack(buildDraft()))).toBe('write_failed');
  });

  it('stores only the write after the failed one', async () => {
    await getErrorCode(store.saveAttack(buildDraft()));
    const attack = await store.saveAttack(buildDraft());
    expect(await listAllAttacks(store)).toEqual([attack]);
  });
});
