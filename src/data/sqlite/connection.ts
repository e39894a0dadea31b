export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the store uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/**
 * expo-sqlite's own helpers won't do: one lets overlapping calls commit each other's halves, and
 * the other works on a second connection, where foreign keys are off.
 */
export async function inTransaction<Result>(
  db: Connection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A full database rolls back by itself, and ROLLBACK's complaint would hide the real error.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
