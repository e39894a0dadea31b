import isEqual from 'fast-deep-equal';
import { getUseInstant } from '../../domain/doses';
import type { AttackTimes, AttackTreatment, TagKind, TreatmentDraft } from '../../types/journal';
import type { StoreSources } from '../JournalStore';
import type { Connection } from './connection';
import { findOrCreateItem } from './itemWrites';
import { TABLES } from './tables';
import { appendDose } from './textWrites';

type StoredAttack = AttackTimes & { id: string };

type StoredUse = Pick<AttackTreatment, 'id' | 'treatmentId' | 'dose' | 'takenAt' | 'helped'>;

function pickStoredFields({ id, treatmentId, dose, takenAt, helped }: StoredUse): StoredUse {
  return { id, treatmentId, dose, takenAt, helped };
}

/** Links `attackId` to exactly the items in `names`, in that order. Retained links keep their ids. */
export async function replaceTags(
  db: Connection,
  sources: StoreSources,
  kind: TagKind,
  attackId: string,
  names: readonly string[],
): Promise<void> {
  const { links, itemId } = TABLES[kind];
  const previousLinks = await db.getAllAsync<{ id: string; tagId: string }>(
    `SELECT id, ${itemId} AS tagId FROM ${links} WHERE attack_id = ? ORDER BY position`,
    [attackId],
  );
  const previousTagIds = previousLinks.map((link) => link.tagId);
  const tagIds: string[] = [];
  for (const name of names) {
    const tag = await findOrCreateItem(db, sources, kind, name);
    tagIds.push(tag.id);
  }
  if (isEqual(tagIds, previousTagIds)) return;

  if (previousLinks.length > 0) {
    await db.runAsync(`DELETE FROM ${links} WHERE attack_id = ?`, [attackId]);
  }
  for (const [position, tagId] of tagIds.entries()) {
    const id = previousLinks.find((link) => link.tagId === tagId)?.id ?? sources.newId();
    await db.runAsync(
      `INSERT INTO ${links} (id, attack_id, ${itemId}, position) VALUES (?, ?, ?, ?)`,
      [id, attackId, tagId, position],
    );
  }
}

/** Inserts `use` after the last treatment use of `attack`. */
export async function appendUse(
  db: Connection,
  attack: StoredAttack,
  use: StoredUse,
): Promise<void> {
  const doseId = await appendDose(db, use.dose);
  const datedAt = getUseInstant(use, attack);
  await db.runAsync(
    `INSERT INTO attack_treatments
      (id, attack_id, treatment_id, dose_id, taken_at, dated_at, helped, position)
    VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7,
      (SELECT coalesce(max(position) + 1, 0) FROM attack_treatments WHERE attack_id = ?2))`,
    [use.id, attack.id, use.treatmentId, doseId, use.takenAt, datedAt, use.helped],
  );
}

/**
 * Replaces `previousUses` of `attack` with `drafts`, in that order. A draft keeps its id only if
 * that id is in `previousUses` and no earlier draft has it.
 */
export async function replaceUses(
  db: Connection,
  sources: StoreSources,
  attack: StoredAttack,
  previousUses: readonly StoredUse[],
  drafts: readonly TreatmentDraft[],
): Promise<void> {
  const reusableIds = new Set(previousUses.map((use) => use.id));
  const uses: StoredUse[] = [];
  for (const draft of drafts) {
    const treatment = await findOrCreateItem(db, sources, 'treatment', draft.name);
    const id = draft.id !== undefined && reusableIds.has(draft.id) ? draft.id : sources.newId();
    reusableIds.delete(id);
    uses.push(pickStoredFields({ ...draft, id, treatmentId: treatment.id }));
  }
  if (isEqual(uses, previousUses.map(pickStoredFields))) return;

  if (previousUses.length > 0) {
    await db.runAsync('DELETE FROM attack_treatments WHERE attack_id = ?', [attack.id]);
  }
  for (const use of uses) await appendUse(db, attack, use);
}
