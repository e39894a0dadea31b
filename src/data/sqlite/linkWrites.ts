import { dateOfUse } from '../../domain/doses';
import type { AttackTimes, ItemKind, TagKind, TreatmentDraft } from '../../types/journal';
import type { StoreSources } from '../JournalStore';
import type { Connection } from './connection';
import { findOrCreateItem, recountUses } from './itemWrites';
import { TABLES } from './tables';

type StoredAttack = AttackTimes & { id: string };

interface Link {
  id: string;
  itemId: string;
}

/**
 * Swaps an attack's links of one kind for those that `insert` writes, and recounts the items of
 * both. `insert` is shown the old links so that one that stays can keep its id.
 */
async function replaceLinks(
  db: Connection,
  kind: ItemKind,
  attackId: string,
  insert: (old: readonly Link[]) => Promise<string[]>,
): Promise<void> {
  const { links, itemId } = TABLES[kind];
  const old = await db.getAllAsync<Link>(
    `SELECT id, ${itemId} AS itemId FROM ${links} WHERE attack_id = ?`,
    [attackId],
  );
  if (old.length > 0) await db.runAsync(`DELETE FROM ${links} WHERE attack_id = ?`, [attackId]);
  const linkedIds = await insert(old);
  await recountUses(db, kind, [...old.map((link) => link.itemId), ...linkedIds]);
}

export function replaceTags(
  db: Connection,
  sources: StoreSources,
  kind: TagKind,
  attackId: string,
  names: readonly string[],
): Promise<void> {
  const { links, itemId } = TABLES[kind];
  return replaceLinks(db, kind, attackId, async (old) => {
    const itemIds: string[] = [];
    for (const [position, name] of names.entries()) {
      const item = await findOrCreateItem(db, sources, kind, name);
      const id = old.find((link) => link.itemId === item.id)?.id ?? sources.newId();
      await db.runAsync(
        `INSERT INTO ${links} (id, attack_id, ${itemId}, position) VALUES (?, ?, ?, ?)`,
        [id, attackId, item.id, position],
      );
      itemIds.push(item.id);
    }
    return itemIds;
  });
}

export async function appendUse(
  db: Connection,
  attack: StoredAttack,
  use: Required<TreatmentDraft>,
  treatmentId: string,
): Promise<void> {
  await db.runAsync(
    `INSERT INTO attack_treatments
      (id, attack_id, treatment_id, dose, taken_at, dated_at, helped, position)
    VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7,
      (SELECT coalesce(max(position) + 1, 0) FROM attack_treatments WHERE attack_id = ?2))`,
    [use.id, attack.id, treatmentId, use.dose, use.takenAt, dateOfUse(use, attack), use.helped],
  );
}

export function replaceUses(
  db: Connection,
  sources: StoreSources,
  attack: StoredAttack,
  uses: readonly TreatmentDraft[],
): Promise<void> {
  return replaceLinks(db, 'treatment', attack.id, async (old) => {
    const freeIds = new Set(old.map((link) => link.id));
    const itemIds: string[] = [];
    for (const use of uses) {
      const item = await findOrCreateItem(db, sources, 'treatment', use.name);
      const id = use.id !== undefined && freeIds.delete(use.id) ? use.id : sources.newId();
      await appendUse(db, attack, { ...use, id }, item.id);
      itemIds.push(item.id);
    }
    return itemIds;
  });
}
