import { compareByUse, nameKey } from '../../domain/names';
import type { Item, ItemKind, TagKind, Treatment } from '../../types/journal';
import type { Connection } from './connection';
import { buildItemNameJoin, TABLES } from './tables';

type Row<Record extends Item> = Omit<Record, 'hidden'> & { hidden: 0 | 1 };

const ITEM_COLUMNS = 'id, name, hidden, use_count AS useCount, created_at AS createdAt';

function toItems<Stored extends Row<Item>>(rows: Stored[]): (Omit<Stored, 'hidden'> & Item)[] {
  return rows.map((row) => ({ ...row, hidden: row.hidden === 1 })).sort(compareByUse);
}

export async function listTags(db: Connection, kind: TagKind): Promise<Item[]> {
  return toItems(
    await db.getAllAsync<Row<Item>>(`SELECT ${ITEM_COLUMNS} FROM ${buildItemNameJoin(kind)}`, []),
  );
}

export async function listTreatments(db: Connection): Promise<Treatment[]> {
  // SQLite uses attack_treatments_by_item only if `dose_id IS NULL` appears exactly as indexed.
  const rows = await db.getAllAsync<Row<Treatment>>(
    `SELECT ${ITEM_COLUMNS}, type, (
      SELECT dose FROM attack_treatments JOIN doses USING (dose_id)
      WHERE treatment_id = treatments.id AND (dose_id IS NULL) = 0
      ORDER BY dated_at DESC, (SELECT entry FROM attacks WHERE id = attack_id) DESC, position DESC
      LIMIT 1
    ) AS lastDose FROM ${buildItemNameJoin('treatment')}`,
    [],
  );
  return toItems(rows);
}

export async function findItemId(
  db: Connection,
  kind: ItemKind,
  name: string,
): Promise<string | undefined> {
  const [row] = await db.getAllAsync<{ id: string }>(
    `SELECT id FROM ${buildItemNameJoin(kind)} WHERE name_key = ?`,
    [nameKey(name)],
  );
  return row?.id;
}

export async function countAttacksWith(
  db: Connection,
  kind: ItemKind,
  id: string,
): Promise<number> {
  const { links, itemId } = TABLES[kind];
  const [row] = await db.getAllAsync<{ attacks: number }>(
    `SELECT count(DISTINCT attack_id) AS attacks FROM ${links} WHERE ${itemId} = ?`,
    [id],
  );
  return row?.attacks ?? 0;
}
