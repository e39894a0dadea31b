import { createJournal } from '../../src/data/journal';
import { JournalError, type JournalErrorCode } from '../../src/data/JournalError';
import type { JournalStore } from '../../src/data/JournalStore';
import type { Attack, Item, ItemKind } from '../../src/types/journal';
import { createClock, createIdGenerator, createSources } from './builders';
import { createMemoryStore } from './memoryStore';
import { createSqlJsFile } from './sqlJs';

export type Clock = ReturnType<typeof createClock>;

export const ITEM_KINDS: readonly ItemKind[] = ['trigger', 'symptom', 'treatment'];

// Shared by all SQLite stores, so that a reopened file is never given an id that it contains.
const newId = createIdGenerator();

/** Opens the SQLite store on a copy of `fileBytes`, or on an empty file if it is omitted. */
export async function setUpSqliteStore(fileBytes?: Uint8Array) {
  const clock = createClock();
  const file = await createSqlJsFile(fileBytes);
  return { clock, file, store: await createJournal(file, { now: clock.now, newId }).open() };
}

export async function setUpMemoryStore() {
  const clock = createClock();
  return { clock, store: createMemoryStore(createSources(clock)) };
}

/** Rows for `describe.each`. Each store's clock starts at 2026-03-15 12:00 local time. */
export const STORES = [
  { storeName: 'SQLite', setUpStore: () => setUpSqliteStore() },
  { storeName: 'memory', setUpStore: setUpMemoryStore },
];

export function getNames(items: readonly { name: string }[]): string[] {
  return items.map(({ name }) => name);
}

export function listAllAttacks(store: JournalStore, search?: string): Promise<Attack[]> {
  return store.pageAttacks({ offset: 0, limit: 100_000, search });
}

export function listItems(store: JournalStore, kind: ItemKind): Promise<Item[]> {
  if (kind === 'trigger') return store.listTriggers();
  return kind === 'symptom' ? store.listSymptoms() : store.listTreatments();
}

export async function getItemId(store: JournalStore, kind: ItemKind, name: string) {
  const item = (await listItems(store, kind)).find((candidate) => candidate.name === name);
  if (!item) throw new Error(`No ${kind} has the name "${name}"`);
  return item.id;
}

/** Returns the current stored state of `attack`, and throws if it has been deleted. */
export async function reloadAttack(store: JournalStore, attack: Attack): Promise<Attack> {
  const storedAttack = await store.getAttack(attack.id);
  if (!storedAttack) throw new Error(`No attack has the id ${attack.id}`);
  return storedAttack;
}

/** Reads the complete state of `store` through its public interface. */
export async function readSnapshot(store: JournalStore) {
  return {
    attacks: await listAllAttacks(store),
    ongoing: await store.getOngoing(),
    justEnded: await store.getJustEnded(),
    firstStart: await store.getFirstStart(),
    triggers: await store.listTriggers(),
    symptoms: await store.listSymptoms(),
    treatments: await store.listTreatments(),
  };
}

/** Returns the code of the `JournalError` that `call` rejects with, or null if it resolves. */
export async function getErrorCode(call: Promise<unknown>): Promise<JournalErrorCode | null> {
  try {
    await call;
    return null;
  } catch (error) {
    if (error instanceof JournalError) return error.code;
    throw error;
  }
}
