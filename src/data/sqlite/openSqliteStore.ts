import { createQueue } from '../../utils/queue';
import { monthPeriod } from '../../utils/time';
import { JournalError } from '../JournalError';
import type { JournalStore, StoreSources } from '../JournalStore';
import * as attackReads from './attackReads';
import * as attackWrites from './attackWrites';
import { inTransaction, type Connection } from './connection';
import { diagnose } from './diagnose';
import * as itemReads from './itemReads';
import * as itemWrites from './itemWrites';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import * as useWrites from './treatmentUseWrites';

// The journal mode stays at its default, because a write-ahead log would keep deleted text.
const SETTINGS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON';

/** Brings the file up to the current format. The store must be the connection's only user. */
export async function openSqliteStore(
  db: Connection,
  sources: StoreSources,
): Promise<JournalStore> {
  try {
    await db.execAsync(SETTINGS);
    await migrate(db, MIGRATIONS);
  } catch (error) {
    throw await diagnose(db, error, 'open_failed');
  }

  // Reads wait their turn too: on one connection they would see a transaction's unfinished work.
  const enqueue = createQueue();

  const read = <Result>(query: () => Promise<Result>): Promise<Result> =>
    enqueue(() =>
      query().catch(async (error: unknown) => {
        throw await diagnose(db, error, 'read_failed');
      }),
    );

  const write = <Result>(change: () => Promise<Result>): Promise<Result> =>
    enqueue(() => inTransaction(db, change)).catch((error: unknown) => {
      throw error instanceof JournalError ? error : new JournalError('write_failed');
    });

  return {
    listAttacks: (month, triggerId) =>
      read(() => attackReads.listAttacksStarting(db, monthPeriod(month), triggerId ?? null)),
    listAttacksTouching: (period) => read(() => attackReads.listAttacksTouching(db, period)),
    pageAttacks: (request) => read(() => attackReads.pageAttacks(db, request)),
    getAttack: (id) => read(() => attackReads.getAttack(db, id)),
    getOngoing: () => read(() => attackReads.getOngoing(db)),
    getJustEnded: () => read(() => attackReads.getJustEnded(db)),
    getFirstStart: () => read(() => attackReads.getFirstStart(db)),
    listTriggers: () => read(() => itemReads.listTags(db, 'trigger')),
    listSymptoms: () => read(() => itemReads.listTags(db, 'symptom')),
    listTreatments: () => read(() => itemReads.listTreatments(db)),
    countAttacksWith: (...args) => read(() => itemReads.countAttacksWith(db, ...args)),

    saveAttack: (draft) => write(() => attackWrites.saveAttack(db, sources, draft)),
    endAttack: (...args) => write(() => attackWrites.endAttack(db, sources, ...args)),
    setEnd: (...args) => write(() => attackWrites.setEnd(db, sources, ...args)),
    stepSeverity: (...args) => write(() => attackWrites.stepSeverity(db, sources, ...args)),
    dismissJustEnded: () => write(() => attackWrites.dismissJustEnded(db)),
    deleteAttack: (id) => write(() => attackWrites.deleteAttack(db, id)),

    addTreatmentUse: (...args) => write(() => useWrites.addTreatmentUse(db, sources, ...args)),
    undoTreatmentUse: (added) => write(() => useWrites.undoTreatmentUse(db, sources, added)),
    rateTreatmentUse: (...args) => write(() => useWrites.rateTreatmentUse(db, sources, ...args)),

    renameItem: (...args) => write(() => itemWrites.renameItem(db, ...args)),
    hideItem: (...args) => write(() => itemWrites.hideItem(db, ...args)),
    setTreatmentType: (...args) => write(() => itemWrites.setTreatmentType(db, ...args)),
    mergeItems: (...args) => write(() => itemWrites.mergeItems(db, ...args)),
    deleteItem: (...args) => write(() => itemWrites.deleteItem(db, ...args)),

    async deleteAll() {
      await write(() => attackWrites.deleteAll(db));
      // The rows are gone and their pages zeroed, so failing to shrink the file is no failed delete.
      await enqueue(() => db.execAsync('VACUUM')).catch(() => undefined);
    },
  };
}
