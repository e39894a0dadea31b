import { createQueue } from '../../utils/queue';
import { monthPeriod } from '../../utils/time';
import type { JournalErrorCode } from '../JournalError';
import type { JournalStore, StoreSources } from '../JournalStore';
import * as attackReads from './attackReads';
import * as attackWrites from './attackWrites';
import { rollBackTransaction, runInTransaction, type Connection } from './connection';
import { classifyError } from './diagnose';
import * as itemReads from './itemReads';
import * as itemWrites from './itemWrites';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import * as useWrites from './treatmentUseWrites';

// journal_mode stays DELETE, because a write-ahead log would retain deleted text.
// temp_store keeps the copies made by compaction and VACUUM out of temporary files.
const ERASURE_PRAGMAS = 'PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY';

// cache_size is 32 MB: a large merge overflows the default 2 MB, and each cache spill syncs.
// It loads the schema, so it must follow the version check in applyMigrations.
const POST_MIGRATION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000';

/** Migrates `db` to the current schema and returns its store, which must be its only user. */
export async function openSqliteStore(
  db: Connection,
  sources: StoreSources,
): Promise<JournalStore> {
  try {
    await db.execAsync(ERASURE_PRAGMAS);
    await applyMigrations(db, MIGRATIONS);
    await db.execAsync(POST_MIGRATION_PRAGMAS);
  } catch (error) {
    throw await classifyError(db, error, 'open_failed');
  }

  // Reads are queued too, because on one connection they would see uncommitted rows.
  const enqueue = createQueue();
  let needsRollback = false;

  function runQueued<Result>(
    operation: () => Promise<Result>,
    fallbackCode: JournalErrorCode,
  ): Promise<Result> {
    return enqueue(async () => {
      try {
        // The previous call's transaction is still open if its ROLLBACK also failed.
        if (needsRollback) await rollBackTransaction(db);
        needsRollback = false;
        return await operation();
      } catch (error) {
        needsRollback = true;
        throw await classifyError(db, error, fallbackCode);
      }
    });
  }

  const runRead = <Result>(operation: () => Promise<Result>): Promise<Result> =>
    runQueued(operation, 'read_failed');

  const runWrite = <Result>(operation: () => Promise<Result>): Promise<Result> =>
    runQueued(() => runInTransaction(db, operation), 'write_failed');

  return {
    listAttacks: (month, triggerId) =>
      runRead(() => attackReads.listAttacksStarting(db, monthPeriod(month), triggerId ?? null)),
    listAttacksTouching: (period) => runRead(() => attackReads.listAttacksTouching(db, period)),
    pageAttacks: (request) => runRead(() => attackReads.pageAttacks(db, request)),
    getAttack: (id) => runRead(() => attackReads.getAttack(db, id)),
    getOngoing: () => runRead(() => attackReads.getOngoing(db)),
    getJustEnded: () => runRead(() => attackReads.getJustEnded(db)),
    getFirstStart: () => runRead(() => attackReads.getFirstStart(db)),
    listTriggers: () => runRead(() => itemReads.listTags(db, 'trigger')),
    listSymptoms: () => runRead(() => itemReads.listTags(db, 'symptom')),
    listTreatments: () => runRead(() => itemReads.listTreatments(db)),
    countAttacksWith: (...args) => runRead(() => itemReads.countAttacksWith(db, ...args)),

    saveAttack: (draft) => runWrite(() => attackWrites.saveAttack(db, sources, draft)),
    endAttack: (...args) => runWrite(() => attackWrites.endAttack(db, sources, ...args)),
    setEnd: (...args) => runWrite(() => attackWrites.setEnd(db, sources, ...args)),
    stepSeverity: (...args) => runWrite(() => attackWrites.stepSeverity(db, sources, ...args)),
    dismissJustEnded: () => runWrite(() => attackWrites.dismissJustEnded(db)),
    deleteAttack: (id) => runWrite(() => attackWrites.deleteAttack(db, id)),

    addTreatmentUse: (...args) => runWrite(() => useWrites.addTreatmentUse(db, sources, ...args)),
    undoTreatmentUse: (added) => runWrite(() => useWrites.undoTreatmentUse(db, sources, added)),
    rateTreatmentUse: (...args) => runWrite(() => useWrites.rateTreatmentUse(db, sources, ...args)),

    renameItem: (...args) => runWrite(() => itemWrites.renameItem(db, ...args)),
    hideItem: (...args) => runWrite(() => itemWrites.hideItem(db, ...args)),
    setTreatmentType: (...args) => runWrite(() => itemWrites.setTreatmentType(db, ...args)),
    mergeItems: (...args) => runWrite(() => itemWrites.mergeItems(db, ...args)),
    deleteItem: (...args) => runWrite(() => itemWrites.deleteItem(db, ...args)),

    async deleteAll() {
      await runWrite(() => attackWrites.deleteAll(db));
      // The delete is committed and its pages are zeroed. VACUUM only shrinks the file.
      await runQueued(() => db.execAsync('VACUUM'), 'write_failed').catch(() => undefined);
    },
  };
}
