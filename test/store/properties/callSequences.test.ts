import * as fc from 'fast-check';
import type { JournalError } from '../../../src/data/JournalError';
import type { JournalStore } from '../../../src/data/JournalStore';
import { MINUTE } from '../../../src/utils/time';
import { getRunParameters } from '../../support/properties';
import { disposeSqlJsFiles } from '../../support/sqlJs';
import { readSnapshot, setUpMemoryStore, setUpSqliteStore, type Clock } from '../../support/stores';
import { findViolatedInvariants } from '../support/invariants';
import { runStoreCall, storeCallArbitrary, type StoreCall } from '../support/storeCalls';

const ID_FIELDS = new Set(['id', 'attackId', 'treatmentId', 'useId', 'newTreatmentId']);

/**
 * Up to 40 batches of 1 to 4 concurrent calls. A failure shrinks only by removing calls, because
 * shrinking their arguments exceeds the test timeout.
 */
const batchesArbitrary = fc.noBias(
  fc.array(fc.array(fc.noShrink(storeCallArbitrary), { minLength: 1, maxLength: 4 }), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  }),
);

/** Replaces each id in `value` with the index of its first occurrence. */
function normalizeIds(value: unknown): unknown {
  const indexById = new Map<string, number>();
  return JSON.parse(JSON.stringify(value), (key, field) => {
    if (!ID_FIELDS.has(key) || field === null) return field;
    if (!indexById.has(field)) indexById.set(field, indexById.size);
    return indexById.get(field);
  });
}

/** Returns the snapshot before `batch`, and the result or error code of each of its calls. */
async function runBatch(
  { store, clock }: { store: JournalStore; clock: Clock },
  batch: StoreCall[],
) {
  clock.advance(MINUTE);
  const snapshot = await readSnapshot(store);
  const results = await Promise.all(
    batch.map((call) =>
      runStoreCall(store, snapshot, call).catch(
        (error: JournalError) => error.code ?? error.message,
      ),
    ),
  );
  return { snapshot, results };
}

async function recordHistory(
  context: { store: JournalStore; clock: Clock },
  batches: StoreCall[][],
) {
  const history = [];
  for (const batch of batches) history.push(await runBatch(context, batch));
  return normalizeIds({ history, finalSnapshot: await readSnapshot(context.store) });
}

describe('a random sequence of concurrent calls', () => {
  it('gives the same results and state in the SQLite and memory stores', async () => {
    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      const sqliteHistory = await recordHistory(await setUpSqliteStore(), batches);
      const memoryHistory = await recordHistory(await setUpMemoryStore(), batches);
      expect(sqliteHistory).toEqual(memoryHistory);
    });
    await fc.assert(property.afterEach(disposeSqlJsFiles), getRunParameters(20));
  });

  it('preserves every row invariant', async () => {
    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      const context = await setUpSqliteStore();
      for (const batch of batches) {
        await runBatch(context, batch);
        expect(findViolatedInvariants(context.file)).toEqual([]);
      }
    });
    await fc.assert(property.afterEach(disposeSqlJsFiles), getRunParameters(10));
  });
});
