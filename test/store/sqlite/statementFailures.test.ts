import { inspect } from 'node:util';
import { JournalError } from '../../../src/data/JournalError';
import { COMPACTION_INTERVAL } from '../../../src/data/sqlite/textWrites';
import { draftOf } from '../../../src/domain/drafts';
import { monthPeriod } from '../../../src/utils/time';
import { buildDraft, buildTreatmentUse } from '../../support/builders';
import { getErrorCode, listAllAttacks, readSnapshot } from '../../support/stores';
import { setUpPopulatedStore, type PopulatedStore } from '../support/populatedStore';

type StoreCall = (context: PopulatedStore) => Promise<unknown>;

const PRIVATE_TEXT = 'confidential';
const PRIVATE_USE = buildTreatmentUse(PRIVATE_TEXT, { dose: PRIVATE_TEXT });
const PRIVATE_FIELDS = {
  triggers: [PRIVATE_TEXT, 'Wine'],
  symptoms: [PRIVATE_TEXT],
  treatments: [PRIVATE_USE],
  notes: PRIVATE_TEXT,
};

const WRITES: Record<string, StoreCall> = {
  'saveAttack (new)': ({ store }) => store.saveAttack(buildDraft(PRIVATE_FIELDS)),
  'saveAttack (edit)': ({ store, endedAttack }) =>
    store.saveAttack({ ...draftOf(endedAttack), ...PRIVATE_FIELDS }),
  endAttack: ({ store, clock, ongoingAttack }) => store.endAttack(ongoingAttack.id, clock.now()),
  setEnd: ({ store, clock, ongoingAttack }) => store.setEnd(ongoingAttack.id, clock.now()),
  stepSeverity: ({ store, ongoingAttack }) => store.stepSeverity(ongoingAttack.id, 1),
  dismissJustEnded: ({ store }) => store.dismissJustEnded(),
  deleteAttack: ({ store, endedAttack }) => store.deleteAttack(endedAttack.id),
  addTreatmentUse: ({ store, endedAttack }) => store.addTreatmentUse(endedAttack.id, PRIVATE_USE),
  undoTreatmentUse: ({ store, endedAttack }) =>
    store.undoTreatmentUse({ useId: endedAttack.treatments[0].id, newTreatmentId: null }),
  rateTreatmentUse: ({ store, endedAttack }) =>
    store.rateTreatmentUse(endedAttack.treatments[0].id, 'yes'),
  renameItem: ({ store, endedAttack }) =>
    store.renameItem('treatment', endedAttack.treatments[1].treatmentId, PRIVATE_TEXT),
  hideItem: ({ store, endedAttack }) => store.hideItem('trigger', endedAttack.triggers[0].id, true),
  setTreatmentType: ({ store, endedAttack }) =>
    store.setTreatmentType(endedAttack.treatments[0].treatmentId, 'ergot'),
  'mergeItems (triggers)': ({ store, endedAttack: { triggers } }) =>
    store.mergeItems('trigger', triggers[1].id, triggers[0].id),
  'mergeItems (treatments)': ({ store, endedAttack: { treatments } }) =>
    store.mergeItems('treatment', treatments[0].treatmentId, treatments[1].treatmentId),
  deleteItem: ({ store, endedAttack }) => store.deleteItem('symptom', endedAttack.symptoms[0].id),
  deleteAll: ({ store }) => store.deleteAll(),
};

/** Adds erased rows to `notes`, so that the next write of notes also compacts the table. */
async function setUpContext(): Promise<PopulatedStore> {
  const context = await setUpPopulatedStore();
  for (let id = COMPACTION_INTERVAL - 5; id < COMPACTION_INTERVAL; id += 1) {
    context.file.query('INSERT INTO notes VALUES (?, zeroblob(1), zeroblob(1))', [id]);
  }
  return context;
}

/** Returns the statements of `write` from BEGIN to COMMIT. */
async function recordTransaction(write: StoreCall): Promise<string[]> {
  const context = await setUpContext();
  const { statements } = context.file;
  const startIndex = statements.length;
  await write(context);
  const commitIndex = statements.lastIndexOf('COMMIT');
  if (commitIndex < startIndex) throw new Error('The write sent no COMMIT');
  return statements.slice(startIndex, commitIndex + 1);
}

/** Runs `write` on a new store with its statement at `index` failing, then runs it again. */
async function runWithFailure(write: StoreCall, index: number) {
  const context = await setUpContext();
  const rowsBefore = context.file.dump();
  context.file.failStatement(index + 1);
  const error = await write(context).catch((reason: unknown) => reason);
  const rowsAfter = context.file.dump();
  return { error, rowsBefore, rowsAfter, retryErrorCode: await getErrorCode(write(context)) };
}

describe.each(Object.entries(WRITES))('a failure of any statement of %s', (_name, write) => {
  const results: Awaited<ReturnType<typeof runWithFailure>>[] = [];

  beforeAll(async () => {
    const statements = await recordTransaction(write);
    for (const index of statements.keys()) results.push(await runWithFailure(write, index));
  });

  it('rejects with write_failed', () => {
    for (const { error } of results) {
      expect(error).toBeInstanceOf(JournalError);
      expect(error).toMatchObject({ code: 'write_failed' });
    }
  });

  it("omits the driver's message, which quotes bound values", () => {
    for (const { error } of results) {
      expect(inspect(error, { showHidden: true, depth: null })).not.toContain(PRIVATE_TEXT);
    }
  });

  it('leaves every row unchanged', () => {
    for (const { rowsBefore, rowsAfter } of results) expect(rowsAfter).toEqual(rowsBefore);
  });

  it('lets a retry succeed', () => {
    for (const { retryErrorCode } of results) expect(retryErrorCode).toBeNull();
  });
});

describe('a failure of both COMMIT and ROLLBACK', () => {
  let context: PopulatedStore;
  let snapshot: Awaited<ReturnType<typeof readSnapshot>>;

  beforeEach(async () => {
    context = await setUpPopulatedStore();
    snapshot = await readSnapshot(context.store);
    context.file.failWhen((sql) => /COMMIT|ROLLBACK/.test(sql));
    await getErrorCode(context.store.deleteAll());
  });

  it('fails reads while the transaction cannot be rolled back', async () => {
    expect(await getErrorCode(listAllAttacks(context.store))).toBe('read_failed');
  });

  it('does not expose the uncommitted change to a later read', async () => {
    context.file.failWhen(() => false);
    expect(await readSnapshot(context.store)).toEqual(snapshot);
  });

  it('does not commit the change with a later write', async () => {
    context.file.failWhen(() => false);
    await context.store.dismissJustEnded();
    expect(await listAllAttacks(context.store)).toEqual(snapshot.attacks);
  });
});

describe('a failure of VACUUM', () => {
  it('does not fail deleteAll', async () => {
    const { store, file } = await setUpPopulatedStore();
    file.failWhen((sql) => sql === 'VACUUM');
    await store.deleteAll();
    expect(await listAllAttacks(store)).toEqual([]);
  });
});

describe('a failure of a query', () => {
  it.each<[string, StoreCall]>([
    ['listAttacks', ({ store }) => store.listAttacks('2026-03')],
    ['listAttacksTouching', ({ store }) => store.listAttacksTouching(monthPeriod('2026-03'))],
    ['pageAttacks', ({ store }) => listAllAttacks(store)],
    ['getAttack', ({ store, endedAttack }) => store.getAttack(endedAttack.id)],
    ['getOngoing', ({ store }) => store.getOngoing()],
    ['getJustEnded', ({ store }) => store.getJustEnded()],
    ['getFirstStart', ({ store }) => store.getFirstStart()],
    ['listTriggers', ({ store }) => store.listTriggers()],
    ['listSymptoms', ({ store }) => store.listSymptoms()],
    ['listTreatments', ({ store }) => store.listTreatments()],
    ['countAttacksWith', ({ store }) => store.countAttacksWith('trigger', 'unknown')],
  ])('makes %s reject with read_failed', async (_method, read) => {
    const context = await setUpPopulatedStore();
    context.file.failStatement(1);
    expect(await getErrorCode(read(context))).toBe('read_failed');
  });
});
