import { nameKey } from '../../domain/names';
import { searchKey, searchTerms } from '../../domain/search';
import { found } from '../JournalError';
import type { Connection } from './connection';
import { TEXT_COLUMNS, type TextTable } from './tables';

// Each text row is referenced by exactly one row. Triggers erase it when that reference is removed.

/** The number of rows appended to a text table between two compaction checks. */
export const COMPACTION_INTERVAL = 100;

/** Removes the erased rows of `table` if they outnumber its live rows. Live rows keep their ids. */
async function compactTextTable(db: Connection, table: TextTable): Promise<void> {
  const isLive = `typeof(${TEXT_COLUMNS[table]}) = 'text'`;
  const [counts] = await db.getAllAsync<{ liveCount: number; erasedCount: number }>(
    `SELECT sum(${isLive}) AS liveCount, sum(NOT ${isLive}) AS erasedCount FROM ${table}`,
    [],
  );
  if (!counts || counts.erasedCount <= counts.liveCount) return;

  // Deleting only the erased rows would rebalance pages and leave stale copies of live text.
  // A DELETE without WHERE zeroes every page of the table.
  await db.execAsync(`CREATE TEMP TABLE live_rows AS SELECT * FROM ${table} WHERE ${isLive}`);
  await db.execAsync(`DELETE FROM ${table}`);
  await db.execAsync(`INSERT INTO ${table} SELECT * FROM live_rows ORDER BY 1`);
  await db.execAsync('DROP TABLE live_rows');
}

/** Appends `row`, keyed by column name, to `table` and returns its id. */
async function appendTextRow(
  db: Connection,
  table: TextTable,
  row: Record<string, string>,
): Promise<number> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const [inserted] = await db.getAllAsync<{ id: number }>(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
    RETURNING rowid AS id`,
    Object.values(row),
  );
  const { id } = found(inserted);
  if (id % COMPACTION_INTERVAL === 0) await compactTextTable(db, table);
  return id;
}

export function appendName(db: Connection, name: string): Promise<number> {
  return appendTextRow(db, 'names', { name, name_key: nameKey(name), search_key: searchKey(name) });
}

/** Returns the new row's id, or null if `dose` is null. */
export async function appendDose(db: Connection, dose: string | null): Promise<number | null> {
  return dose === null ? null : appendTextRow(db, 'doses', { dose });
}

/** Returns the new row's id, or null if `notes` is empty. */
export async function appendNotes(db: Connection, notes: string): Promise<number | null> {
  if (notes === '') return null;
  // A search term never contains a space, so search_key needs each word only once.
  return appendTextRow(db, 'notes', { notes, search_key: searchTerms(notes).join(' ') });
}
