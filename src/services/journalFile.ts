import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { JournalFile } from '../data/journal';

interface SqliteFile extends JournalFile {
  connect: () => Promise<SQLiteDatabase>;
}

export function journalFile(name = 'journal'): SqliteFile {
  const fileName = `${name}.db`;
  return {
    connect: () => openDatabaseAsync(fileName, { useNewConnection: true }),
    remove: () => deleteDatabaseAsync(fileName),
  };
}
