import { endAsOf } from '../../domain/attackTimes';
import { cleanDraft, cleanTime } from '../../domain/drafts';
import { clampSeverity } from '../../domain/severity';
import { draftErrors, endErrors } from '../../domain/validation';
import type { Attack, AttackDraft, Instant } from '../../types/journal';
import { assertValid, found } from '../JournalError';
import type { StoreSources } from '../JournalStore';
import { getAttack, getOngoing } from './attackReads';
import type { Connection } from './connection';
import { replaceTags, replaceUses } from './linkWrites';
import { TABLES, TEXT_COLUMNS } from './tables';
import { appendNotes } from './textWrites';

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
  input: AttackDraft,
): Promise<Attack> {
  const draft = cleanDraft(input);
  const now = sources.now();
  const previous = draft.id === undefined ? null : found(await getAttack(db, draft.id));
  assertValid(draftErrors(draft, now, await isAnotherOngoing(db, draft.id)));

  const { id = sources.newId(), startAt, endAt, severity, locations, notes } = draft;
  await db.runAsync(
    `INSERT INTO attacks (id, start_at, end_at, severity, locations, created_at, updated_at)
    VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?6)
    ON CONFLICT (id) DO UPDATE
    SET start_at = ?2, end_at = ?3, severity = ?4, locations = ?5, updated_at = ?6`,
    [id, startAt, endAt, severity, JSON.stringify(locations), now],
  );
  if (notes !== (previous?.notes ?? '')) {
    const notesId = await appendNotes(db, notes);
    await db.runAsync('UPDATE attacks SET notes_id = ? WHERE id = ?', [notesId, id]);
  }
  await replaceTags(db, sources, 'trigger', id, draft.triggers);
  await replaceTags(db, sources, 'symptom', id, draft.symptoms);
  await replaceUses(
    db,
    sources,
    { id, startAt, endAt },
    previous?.treatments ?? [],
    draft.treatments,
  );
  if (previous && endAt === null) await forgetEnding(db, id);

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
  await db.runAsync('DELETE FROM attacks WHERE id = ?', [id]);
}

/** Empties every table. The link tables and just_ended are emptied by cascade. */
export async function deleteAll(db: Connection): Promise<void> {
  const textTables = Object.keys(TEXT_COLUMNS);
  const itemTables = Object.values(TABLES).map(({ items }) => items);
  // The text tables come first, so that the erasure triggers have no rows to overwrite.
  for (const table of [...textTables, 'attacks', ...itemTables]) {
    await db.runAsync(`DELETE FROM ${table}`, []);
  }
}
