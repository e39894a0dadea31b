import { endAsOf } from '../../domain/attackTimes';
import { cleanDraft, cleanTime } from '../../domain/drafts';
import { searchKey } from '../../domain/search';
import { clampSeverity } from '../../domain/severity';
import { draftErrors, endErrors } from '../../domain/validation';
import type { Attack, AttackDraft, Instant } from '../../types/journal';
import { assertValid, found } from '../JournalError';
import type { StoreSources } from '../JournalStore';
import { getAttack, getOngoing } from './attackReads';
import type { Connection } from './connection';
import { recountUses } from './itemWrites';
import { replaceTags, replaceUses } from './linkWrites';
import { TABLES } from './tables';

async function isAnotherOngoing(db: Connection, id: string | undefined): Promise<boolean> {
  const ongoing = await getOngoing(db);
  return ongoing !== null && ongoing.id !== id;
}

async function forgetEnding(db: Connection, id: string): Promise<void> {
  await db.runAsync('DELETE FROM just_ended WHERE attack_id = ?', [id]);
}

export async function saveAttack(
  db: Connection,
  sources: StoreSources,
  given: AttackDraft,
): Promise<Attack> {
  const draft = cleanDraft(given);
  const now = sources.now();
  if (draft.id !== undefined) found(await getAttack(db, draft.id));
  assertValid(draftErrors(draft, now, await isAnotherOngoing(db, draft.id)));

  const { id = sources.newId(), startAt, endAt, severity, locations, notes } = draft;
  await db.runAsync(
    `INSERT INTO attacks (id, start_at, end_at, severity, locations, notes, created_at, updated_at)
    VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?7)
    ON CONFLICT (id) DO UPDATE
    SET start_at = ?2, end_at = ?3, severity = ?4, locations = ?5, notes = ?6, updated_at = ?7`,
    [id, startAt, endAt, severity, JSON.stringify(locations), notes, now],
  );
  await db.runAsync(
    'REPLACE INTO searchable_notes (entry, search_key) SELECT entry, ? FROM attacks WHERE id = ?',
    [searchKey(notes), id],
  );
  await replaceTags(db, sources, 'trigger', id, draft.triggers);
  await replaceTags(db, sources, 'symptom', id, draft.symptoms);
  await replaceUses(db, sources, { id, startAt, endAt }, draft.treatments);
  if (endAt === null) await forgetEnding(db, id);

  return found(await getAttack(db, id));
}

export async function setEnd(
  db: Connection,
  sources: StoreSources,
  id: string,
  at: Instant | null,
): Promise<void> {
  const { startAt } = found(await getAttack(db, id));
  const endAt = cleanTime(at);
  assertValid(endErrors({ startAt, endAt }, await isAnotherOngoing(db, id)));

  await db.runAsync('UPDATE attacks SET end_at = ?, updated_at = ? WHERE id = ?', [
    endAt,
    sources.now(),
    id,
  ]);
  if (endAt === null) await forgetEnding(db, id);
}

export async function endAttack(
  db: Connection,
  sources: StoreSources,
  id: string,
  at: Instant,
): Promise<void> {
  const { startAt, endAt } = found(await getAttack(db, id));
  if (endAt !== null) return;

  await setEnd(db, sources, id, endAsOf(startAt, at));
  await db.runAsync('REPLACE INTO just_ended (only_row, attack_id) VALUES (1, ?)', [id]);
}

export async function dismissJustEnded(db: Connection): Promise<void> {
  await db.runAsync('DELETE FROM just_ended', []);
}

export async function stepSeverity(
  db: Connection,
  sources: StoreSources,
  id: string,
  step: number,
): Promise<void> {
  const { severity } = found(await getAttack(db, id));
  await db.runAsync('UPDATE attacks SET severity = ?, updated_at = ? WHERE id = ?', [
    clampSeverity(severity + step),
    sources.now(),
    id,
  ]);
}

export async function deleteAttack(db: Connection, id: string): Promise<void> {
  const attack = await getAttack(db, id);
  if (!attack) return;

  const triggerIds = attack.triggers.map((trigger) => trigger.id);
  const symptomIds = attack.symptoms.map((symptom) => symptom.id);
  const treatmentIds = attack.treatments.map((use) => use.treatmentId);
  await db.runAsync('DELETE FROM attacks WHERE id = ?', [id]);
  await recountUses(db, 'trigger', triggerIds);
  await recountUses(db, 'symptom', symptomIds);
  await recountUses(db, 'treatment', treatmentIds);
}

/** Every other table empties by cascade. */
export async function deleteAll(db: Connection): Promise<void> {
  await db.runAsync('DELETE FROM attacks', []);
  for (const { items } of Object.values(TABLES)) await db.runAsync(`DELETE FROM ${items}`, []);
}
