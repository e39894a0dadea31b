import { createJournal } from '../../../src/data/journal';
import { draftOf } from '../../../src/domain/drafts';
import { buildDraft, buildTreatmentUse, createSources } from '../../support/builders';
import { createSqlJsFile, type SqlJsFile } from '../../support/sqlJs';
import { getErrorCode } from '../../support/stores';
import { setUpPopulatedStore, type PopulatedStore } from '../support/populatedStore';

type RepeatableWrite = (context: PopulatedStore, attempt: number) => Promise<unknown>;

const MAX_ATTEMPTS = 90;

function limitGrowth(file: SqlJsFile, extraPageCount: number): void {
  const [{ page_count: pageCount }] = file.query('PRAGMA page_count');
  file.query(`PRAGMA max_page_count = ${Number(pageCount) + extraPageCount}`);
}

/** Opens a store whose file has no free page and cannot grow. */
async function setUpFullStore(): Promise<PopulatedStore> {
  const context = await setUpPopulatedStore();
  context.file.query('VACUUM');
  limitGrowth(context.file, 0);
  return context;
}

/** Repeats `write` until it has used the free space of the existing pages and fails. */
async function repeatUntilFailure(context: PopulatedStore, write: RepeatableWrite) {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const rowsBefore = context.file.dump();
    const errorCode = await getErrorCode(write(context, attempt));
    if (errorCode !== null)
      return { attempt, errorCode, rowsBefore, rowsAfter: context.file.dump() };
  }
  throw new Error(`The write did not fail in ${MAX_ATTEMPTS} attempts`);
}

const buildText = (attempt: number, length: number) => String(attempt).padEnd(length, 'ж');

describe.each<[string, RepeatableWrite]>([
  [
    'saveAttack (new)',
    ({ store }, attempt) =>
      store.saveAttack(buildDraft({ triggers: ['Wine'], notes: buildText(attempt, 2000) })),
  ],
  [
    'saveAttack (edit)',
    ({ store, endedAttack }, attempt) =>
      store.saveAttack({ ...draftOf(endedAttack), severity: 9, notes: buildText(attempt, 2000) }),
  ],
  [
    'addTreatmentUse',
    ({ store, endedAttack }, attempt) =>
      store.addTreatmentUse(endedAttack.id, buildTreatmentUse(buildText(attempt, 40))),
  ],
  [
    'renameItem',
    ({ store, endedAttack }, attempt) =>
      store.renameItem('trigger', endedAttack.triggers[0].id, buildText(attempt, 40)),
  ],
])('%s on a full database', (_name, write) => {
  let context: PopulatedStore;
  let failure: Awaited<ReturnType<typeof repeatUntilFailure>>;

  beforeAll(async () => {
    context = await setUpFullStore();
    failure = await repeatUntilFailure(context, write);
  });

  it('rejects with write_failed', () => {
    expect(failure.errorCode).toBe('write_failed');
  });

  it('leaves every row unchanged', () => {
    expect(failure.rowsAfter).toEqual(failure.rowsBefore);
  });

  it('succeeds once the file can grow', async () => {
    limitGrowth(context.file, 100);
    expect(await getErrorCode(write(context, failure.attempt))).toBeNull();
  });
});

describe('removing records from a full database', () => {
  it.each<[string, (context: PopulatedStore) => Promise<void>]>([
    ['deleteAttack', ({ store, endedAttack }) => store.deleteAttack(endedAttack.id)],
    [
      'deleteItem',
      ({ store, endedAttack }) => store.deleteItem('trigger', endedAttack.triggers[1].id),
    ],
    [
      'mergeItems',
      ({ store, endedAttack: { triggers } }) =>
        store.mergeItems('trigger', triggers[1].id, triggers[0].id),
    ],
    ['deleteAll', ({ store }) => store.deleteAll()],
  ])('succeeds with %s', async (_method, write) => {
    expect(await getErrorCode(write(await setUpFullStore()))).toBeNull();
  });
});

describe('creating the schema in a file limited to 10 pages', () => {
  async function attemptOpen() {
    const file = await createSqlJsFile();
    limitGrowth(file, 10);
    const journal = createJournal(file, createSources());
    return { file, journal, errorCode: await getErrorCode(journal.open()) };
  }

  it('rejects with open_failed', async () => {
    expect((await attemptOpen()).errorCode).toBe('open_failed');
  });

  it('creates no table', async () => {
    expect((await attemptOpen()).file.dump()).toEqual({});
  });

  it('succeeds once the file can grow', async () => {
    const { file, journal } = await attemptOpen();
    limitGrowth(file, 100);
    expect(await getErrorCode(journal.open())).toBeNull();
  });
});
