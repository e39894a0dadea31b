export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the store uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** Rolls back the open transaction of `db`, and succeeds if there is none. */
export function rollBackTransaction(db: Connection): Promise<void> {
  // ROLLBACK fails outside a transaction, for example after SQLITE_FULL has rolled back
  // automatically. SAVEPOINT opens a transaction in that case.
  return db.execAsync('SAVEPOINT before_rollback; ROLLBACK');
}

/**
 * Runs `operation` in one transaction on `db`. expo-sqlite's helpers are unsafe here:
 * `withTransactionAsync` lets overlapping calls commit partial writes, and
 * `withExclusiveTransactionAsync` opens a second connection with foreign keys off.
 */
export async function runInTransaction<Result>(
  db: Connection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await operation();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A rollback error must not mask the original error.
    await rollBackTransaction(db).catch(() => undefined);
    throw error;
  }
}
