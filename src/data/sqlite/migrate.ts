import { JournalError } from '../JournalError';
import { runInTransaction, type Connection } from './connection';

/** Returns the schema version of `db`. Throws if it exceeds `latestVersion` or is inconsistent. */
async function readSchemaVersion(db: Connection, latestVersion: number): Promise<number> {
  // This pragma does not parse the schema, which a newer version may write in newer syntax.
  const [header] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (!header || header.user_version < 0) throw new JournalError('damaged');
  const version = header.user_version;
  if (version > latestVersion) throw new JournalError('newer_version');

  const schemaRows = await db.getAllAsync('SELECT 1 FROM sqlite_schema LIMIT 1', []);
  const isEmpty = schemaRows.length === 0;
  const isUnversioned = version === 0;
  if (isEmpty !== isUnversioned) throw new JournalError('damaged');
  return version;
}

/**
 * Applies the pending `migrations` to `db` in one transaction. The caller must enable foreign keys
 * afterwards.
 */
export async function applyMigrations(
  db: Connection,
  migrations: readonly string[],
): Promise<void> {
  const version = await readSchemaVersion(db, migrations.length);
  if (version === migrations.length) return;

  // With foreign keys on, rebuilding a table would cascade its DROP TABLE to every link row.
  await db.execAsync('PRAGMA foreign_keys = OFF');
  await runInTransaction(db, async () => {
    for (const migration of migrations.slice(version)) await db.execAsync(migration);
    const violations = await db.getAllAsync('PRAGMA foreign_key_check', []);
    if (violations.length > 0) {
      throw new Error(
        `Migrating from version ${version} left ${violations.length} foreign key violations`,
      );
    }
    await db.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
