import { JournalError, type JournalErrorCode } from '../JournalError';
import type { Connection } from './connection';

const CORRUPTION_MESSAGE =
  /file is not a database|disk image is malformed|malformed database schema|unsupported file format/i;

async function isDamaged(db: Connection): Promise<boolean> {
  try {
    // Only execAsync reports SQLite's error message on every platform, but it returns no rows.
    await db.execAsync('PRAGMA integrity_check(1)');
    const [row] = await db.getAllAsync<{ integrity_check: string }>(
      'PRAGMA integrity_check(1)',
      [],
    );
    return row?.integrity_check !== 'ok';
  } catch (error) {
    return CORRUPTION_MESSAGE.test(String(error));
  }
}

/**
 * Converts `error` to a `JournalError`. The user may discard a damaged journal, so the code is
 * `damaged` only if SQLite reports corruption, and `fallbackCode` otherwise.
 */
export async function classifyError(
  db: Connection,
  error: unknown,
  fallbackCode: JournalErrorCode,
): Promise<JournalError> {
  if (error instanceof JournalError) return error;
  return new JournalError((await isDamaged(db)) ? 'damaged' : fallbackCode);
}
