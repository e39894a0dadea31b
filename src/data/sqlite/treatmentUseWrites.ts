import { cleanTreatmentDraft } from '../../domain/drafts';
import { treatmentErrors } from '../../domain/validation';
import type { AttackTreatment, Helped, TreatmentDraft } from '../../types/journal';
import { assertValid, found } from '../JournalError';
import type { AddedUse, StoreSources } from '../JournalStore';
import { getAttack } from './attackReads';
import type { Connection } from './connection';
import { findOrCreateItem, recountUses } from './itemWrites';
import { appendUse } from './linkWrites';

type UseOwners = Pick<AttackTreatment, 'attackId' | 'treatmentId'>;

async function findUse(db: Connection, id: string): Promise<UseOwners | undefined> {
  const [use] = await db.getAllAsync<UseOwners>(
    'SELECT attack_id AS attackId, treatment_id AS treatmentId FROM attack_treatments WHERE id = ?',
    [id],
  );
  return use;
}

async function markUpdated(db: Connection, sources: StoreSources, attackId: string): Promise<void> {
  await db.runAsync('UPDATE attacks SET updated_at = ? WHERE id = ?', [sources.now(), attackId]);
}

export async function addTreatmentUse(
  db: Connection,
  sources: StoreSources,
  attackId: string,
  given: TreatmentDraft,
): Promise<AddedUse> {
  const attack = found(await getAttack(db, attackId));
  const use = cleanTreatmentDraft(given);
  assertValid(treatmentErrors([use]));

  const treatment = await findOrCreateItem(db, sources, 'treatment', use.name);
  const useId = sources.newId();
  await appendUse(db, attack, { ...use, id: useId }, treatment.id);
  await recountUses(db, 'treatment', [treatment.id]);
  await markUpdated(db, sources, attackId);
  return { useId, isNewTreatment: treatment.isNew };
}

export async function undoTreatmentUse(
  db: Connection,
  sources: StoreSources,
  { useId, isNewTreatment }: AddedUse,
): Promise<void> {
  const use = await findUse(db, useId);
  if (!use) return;

  await db.runAsync('DELETE FROM attack_treatments WHERE id = ?', [useId]);
  await recountUses(db, 'treatment', [use.treatmentId]);
  if (isNewTreatment) {
    await db.runAsync('DELETE FROM treatments WHERE id = ? AND use_count = 0', [use.treatmentId]);
  }
  await markUpdated(db, sources, use.attackId);
}

export async function rateTreatmentUse(
  db: Connection,
  sources: StoreSources,
  useId: string,
  helped: Helped,
): Promise<void> {
  const { attackId } = found(await findUse(db, useId));
  await db.runAsync('UPDATE attack_treatments SET helped = ? WHERE id = ?', [helped, useId]);
  await markUpdated(db, sources, attackId);
}
