import type { Journal } from '../data/journal';
import type { JournalReads } from '../data/JournalStore';

/** The most recent read of each journal. Reads run in call order, so it is the last to settle. */
const latestReads = new WeakMap<Journal, Promise<unknown>>();

/**
 * Runs `read` on the open `journal`. Concurrent reads resolve together, and the scheduler in
 * queryClient.ts renders their results in one commit. Later pages of the Log are separate reads.
 */
export async function readJournal<Data>(
  journal: Journal,
  read: (store: JournalReads) => Promise<Data>,
): Promise<Data> {
  const pendingRead = journal.open().then(read);
  latestReads.set(journal, pendingRead);
  const data = await pendingRead;
  await Promise.allSettled([latestReads.get(journal)]);
  return data;
}
