import { JournalError } from '../JournalError';
import { runInTransaction, type Connection } from './connection';

/** Runs the steps that the journal lacks, all or none. A file that isn't ours is left as it is. */
export async function migrate(db: Connection, steps: readonly string[]): Promise<void> {
  const [file] = await db.getAllAsync<{ version: number; tables: number }>(
    'SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema) AS tables FROM pragma_user_version',
    [],
  );
  if (file && file.version > steps.length) throw new JournalError('newer_version');
  if (!file || file.version < 0 || (file.version === 0) !== (file.tables === 0)) {
    throw new JournalError('damaged');
  }
  if (file.version === steps.length) return;

  await runInTransaction(db, async () => {
    for (const step of steps.slice(file.version)) await db.execAsync(step);
    await db.execAsync(`PRAGMA user_version = ${steps.length}`);
  });
}
