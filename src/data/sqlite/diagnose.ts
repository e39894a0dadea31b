import { JournalError, type JournalErrorCode } from '../JournalError';
import type { Connection } from './connection';

const DAMAGE = /file is not a database|disk image is malformed|malformed database schema/i;

async function isDamaged(db: Connection): Promise<boolean> {
  try {
    // Only execAsync keeps SQLite's reason on every platform, and only getAllAsync gives rows.
    await db.execAsync('PRAGMA quick_check(1)');
    const [row] = await db.getAllAsync<{ quick_check: string }>('PRAGMA quick_check(1)', []);
    return row?.quick_check !== 'ok';
  } catch (error) {
    return DAMAGE.test(String(error));
  }
}

/**
 * The typed error for a failed read or open. The person may discard a damaged journal, so it is
 * only called that when SQLite itself says so.
 */
export async function diagnose(
  db: Connection,
  error: unknown,
  otherwise: JournalErrorCode,
): Promise<JournalError> {
  if (error instanceof JournalError) return error;
  return new JournalError((await isDamaged(db)) ? 'damaged' : otherwise);
}
