import { nameError } from '../../domain/names';
import { cleanLine } from '../../domain/text';
import { guessTreatmentType } from '../../domain/treatmentTypes';
import type { ItemKind, TreatmentType } from '../../types/journal';
import { found, JournalError } from '../JournalError';
import type { StoreSources } from '../JournalStore';
import type { Connection } from './connection';
import { findItemId } from './itemReads';
import { TABLES } from './tables';
import { appendName } from './textWrites';

async function assertExists(db: Connection, kind: ItemKind, id: string): Promise<void> {
  const [row] = await db.getAllAsync(`SELECT 1 FROM ${TABLES[kind].items} WHERE id = ?`, [id]);
  found(row);
}

async function guessMissingType(db: Connection, id: string, name: string): Promise<void> {
  await db.runAsync('UPDATE treatments SET type = ? WHERE id = ? AND type IS NULL', [
    guessTreatmentType(name),
    id,
  ]);
}

export async function findOrCreateItem(
  db: Connection,
  sources: StoreSources,
  kind: ItemKind,
  name: string,
): Promise<{ id: string; isNew: boolean }> {
  const existing = await findItemId(db, kind, name);
  if (existing !== undefined) return { id: existing, isNew: false };

  const id = sources.newId();
  await db.runAsync(
    `INSERT INTO ${TABLES[kind].items} (id, name_id, created_at) VALUES (?, ?, ?)`,
    [id, await appendName(db, name), sources.now()],
  );
  if (kind === 'treatment') await guessMissingType(db, id, name);
  return { id, isNew: true };
}

export async function renameItem(
  db: Connection,
  kind: ItemKind,
  id: string,
  text: string,
): Promise<void> {
  await assertExists(db, kind, id);
  if (nameError(text)) throw new JournalError('invalid');
  const name = cleanLine(text);
  const existingId = await findItemId(db, kind, name);
  if (existingId !== undefined && existingId !== id) throw new JournalError('name_taken');

  await db.runAsync(`UPDATE ${TABLES[kind].items} SET name_id = ? WHERE id = ?`, [
    await appendName(db, name),
    id,
  ]);
  if (kind === 'treatment') await guessMissingType(db, id, name);
}

export async function hideItem(
  db: Connection,
  kind: ItemKind,
  id: string,
  hidden: boolean,
): Promise<void> {
  await assertExists(db, kind, id);
  await db.runAsync(`UPDATE ${TABLES[kind].items} SET hidden = ? WHERE id = ?`, [
    Number(hidden),
    id,
  ]);
}

export async function setTreatmentType(
  db: Connection,
  id: string,
  type: TreatmentType | null,
): Promise<void> {
  await assertExists(db, 'treatment', id);
  await db.runAsync('UPDATE treatments SET type = ? WHERE id = ?', [type, id]);
}

export async function deleteItem(db: Connection, kind: ItemKind, id: string): Promise<void> {
  await db.runAsync(`DELETE FROM ${TABLES[kind].items} WHERE id = ?`, [id]);
}

// A treatment may be taken several times in an attack, so only an identical use is a duplicate.
const SAME_USE = `AND kept.taken_at IS merged.taken_at AND kept.helped = merged.helped
  AND (SELECT dose FROM doses WHERE dose_id = kept.dose_id)
    IS (SELECT dose FROM doses WHERE dose_id = merged.dose_id)`;

export async function mergeItems(
  db: Connection,
  kind: ItemKind,
  fromId: string,
  intoId: string,
): Promise<void> {
  await assertExists(db, kind, fromId);
  await assertExists(db, kind, intoId);
  if (fromId === intoId) throw new JournalError('invalid');

  const { links, itemId } = TABLES[kind];
  const ids = [fromId, intoId];
  // The unary plus disables the index on the item id, so SQLite reads only one attack's links.
  await db.runAsync(
    `DELETE FROM ${links} AS merged WHERE ${itemId} = ?1 AND EXISTS (
      SELECT 1 FROM ${links} kept WHERE +kept.${itemId} = ?2 AND kept.attack_id = merged.attack_id
      ${kind === 'treatment' ? SAME_USE : ''})`,
    ids,
  );
  await db.runAsync(`UPDATE ${links} SET ${itemId} = ?2 WHERE ${itemId} = ?1`, ids);
  if (kind === 'treatment') {
    await db.runAsync(
      `UPDATE treatments SET type = (SELECT type FROM treatments WHERE id = ?1)
      WHERE id = ?2 AND type IS NULL`,
      ids,
    );
  }
  await deleteItem(db, kind, fromId);
}
