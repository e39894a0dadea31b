import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createJournal, type Database, type Journal } from '../../src/data/journal';
import { JournalError } from '../../src/data/JournalError';
import { openSqliteStore } from '../../src/data/sqlite/openSqliteStore';
import { journalFile } from '../../src/services/journalFile';
import { storeSources } from '../../src/services/storeSources';
import { fillStore, type PreviewData } from './previewData';
import { sampleJournal } from './sampleJournal';

declare global {
  /** What a test or the benchmark wants in the named journal that it is about to create. */
  var previewJournal: PreviewData | undefined;
}

function dataFor(name: string): PreviewData | undefined {
  return globalThis.previewJournal ?? (name === 'sample' ? sampleJournal(Date.now()) : undefined);
}

/** Built in memory and copied over in one step, so that a reload can't leave half a journal. */
async function fillIfNew(destDatabase: SQLiteDatabase, name: string): Promise<void> {
  // A file that can't be read is not new, and the store says what is wrong with it.
  const file = await destDatabase
    .getFirstAsync<{ page_count: number }>('PRAGMA page_count')
    .catch(() => null);
  const data = file?.page_count === 0 && dataFor(name);
  if (!data) return;

  const sourceDatabase = await openDatabaseAsync(':memory:', { useNewConnection: true });
  await fillStore(await openSqliteStore(sourceDatabase, storeSources), data);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
}

/** The preview's own journal, or the separate one that `?journal=NAME` asks for. */
export function createPreviewJournal(name: string | null): Journal {
  const file = journalFile(name ? `preview-${encodeURIComponent(name)}` : undefined);

  // Only the first failed connect of a page load reports that another tab holds the file lock.
  let isLockedByAnotherTab = false;

  async function connect(): Promise<Database> {
    const db = await file.connect().catch((error: unknown) => {
      isLockedByAnotherTab ||= String(error).includes('NoModificationAllowedError');
      throw isLockedByAnotherTab ? new JournalError('in_use') : error;
    });
    if (name) await fillIfNew(db, name);
    return db;
  }

  return createJournal({ ...file, connect }, storeSources);
}
