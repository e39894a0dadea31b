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

/** Holds the one connection to a file. Two would race in a browser and can crash Android. */
export function createJournal(file: JournalFile, sources: StoreSources): Journal {
  let db: Database | undefined;
  let store: Promise<JournalStore> | undefined;

  async function close(): Promise<void> {
    const closing = db;
    db = undefined;
    await closing?.closeAsync();
  }

  async function connect(): Promise<JournalStore> {
    await close();
    db = await file.connect();
    return openSqliteStore(db, sources);
  }

  return {
    open: () =>
      (store ??= connect().catch((error: unknown) => {
        store = undefined;
        throw error instanceof JournalError ? error : new JournalError('open_failed');
      })),

    async discard() {
      try {
        await close();
        await file.remove();
      } catch {
        throw new JournalError('write_failed');
      } finally {
        store = undefined;
      }
    },
  };
}
