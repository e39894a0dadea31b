import { createQueue } from '../utils/queue';
import { JournalError } from './JournalError';
import type { JournalStore, StoreSources } from './JournalStore';
import type { Connection } from './sqlite/connection';
import { openSqliteStore } from './sqlite/openSqliteStore';

export interface Journal {
  /** Gives the same store every time. After a failure, the next call tries again. */
  open: () => Promise<JournalStore>;
  /** Removes the file, so that the next `open` starts an empty journal. */
  discard: () => Promise<void>;
}

export type Database = Connection & { closeAsync(): Promise<void> };

export interface JournalFile {
  connect: () => Promise<Database>;
  remove: () => Promise<void>;
}

/** Manages the single connection to `file`. A second connection can crash Android. */
export function createJournal(file: JournalFile, sources: StoreSources): Journal {
  // The queue serializes open and discard, so the file is never removed while it is being opened.
  const enqueue = createQueue();
  let db: Database | undefined;
  let store: JournalStore | undefined;

  async function closeConnection(): Promise<void> {
    const connection = db;
    db = undefined;
    store = undefined;
    await connection?.closeAsync();
  }

  async function openStore(): Promise<JournalStore> {
    await closeConnection();
    db = await file.connect();
    return openSqliteStore(db, sources);
  }

  return {
    open: () =>
      enqueue(async () => (store ??= await openStore())).catch((error: unknown) => {
        throw error instanceof JournalError ? error : new JournalError('open_failed');
      }),

    discard: () =>
      enqueue(async () => {
        await closeConnection();
        await file.remove();
      }).catch(() => {
        throw new JournalError('write_failed');
      }),
  };
}
