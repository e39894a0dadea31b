import { cleanTreatmentDraft } from '../../domain/drafts';
import { validateTreatmentUses } from '../../domain/validation';
import type { Helped, TreatmentDraft } from '../../types/journal';
import { assertValid, found } from '../JournalError';
import type { AddedUse, StoreSources } from '../JournalStore';
import { getAttack } from './attackReads';
import type { Connection } from './connection';
import { findOrCreateItem } from './itemWrites';
import { appendUse } from './linkWrites';

async function findAttackIdByUse(db: Connection, useId: string): Promise<string | undefined> {
  const [row] = await db.getAllAsync<{ attackId: string }>(
    'SELECT attack_id AS attackId FROM attack_treatments WHERE id = ?',
    [useId],
  );
  return row?.attackId;
}

async function markUpdated(db: Connection, sources: StoreSources, attackId: string): Promise<void> {
  await db.runAsync('UPDATE attacks SET updated_at = ? WHERE id = ?', [sources.now(), attackId]);
}

export async function addTreatmentUse(
  db: Connection,
  sources: StoreSources,
  attackId: string,
  draft: TreatmentDraft,
): Promise<AddedUse> {
  const attack = found(await getAttack(db, attackId));
  const use = cleanTreatmentDraft(draft);
  assertValid(validateTreatmentUses([use]));

  const treatment = await findOrCreateItem(db, sources, 'treatment', use.name);
  const useId = sources.newId();
  await appendUse(db, attack, { ...use, id: useId, treatmentId: treatment.id });
  await markUpdated(db, sources, attackId);
  return { useId, newTreatmentId: treatment.isNew ? treatment.id : null };
}

export async function undoTreatmentUse(
  db: Connection,
  sources: StoreSources,
  { useId, newTreatmentId }: AddedUse,
): Promise<void> {
  const attackId = await findAttackIdByUse(db, useId);
  if (attackId === undefined) return;

  await db.runAsync('DELETE FROM attack_treatments WHERE id = ?', [useId]);
  await db.runAsync('DELETE FROM treatments WHERE id = ? AND use_count = 0', [newTreatmentId]);
  await markUpdated(db, sources, attackId);
}

export async function rateTreatmentUse(
  db: Connection,
  sources: StoreSources,
  useId: string,
  helped: Helped,
): Promise<void> {
  const attackId = found(await findAttackIdByUse(db, useId));
  await db.runAsync('UPDATE attack_treatments SET helped = ? WHERE id = ?', [helped, useId]);
  await markUpdated(db, sources, attackId);
}
