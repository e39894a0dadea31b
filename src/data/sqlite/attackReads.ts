import { searchTerms } from '../../domain/search';
import type { Attack, Instant, ItemKind, Period } from '../../types/journal';
import type { PageRequest } from '../JournalStore';
import type { Connection, SqlValue } from './connection';
import { buildItemNameJoin, TABLES } from './tables';

type JsonColumn = 'locations' | 'triggers' | 'symptoms' | 'treatments';
type AttackRow = Omit<Attack, JsonColumn> & Record<JsonColumn, string>;

/** Builds a column with an attack's links of `kind` as a JSON array of `fields` and the name. */
function buildLinksColumn(kind: ItemKind, fields: string): string {
  const { items, links, itemId } = TABLES[kind];
  return `(
    SELECT json_group_array(json_object(${fields}, 'name', name) ORDER BY link.position)
    FROM ${links} link JOIN ${items} item ON item.id = link.${itemId} JOIN names USING (name_id)
    WHERE link.attack_id = attacks.id
  ) AS ${items}`;
}

const USE_FIELDS = `'id', link.id, 'attackId', link.attack_id, 'treatmentId', item.id,
  'type', item.type, 'dose', (SELECT dose FROM doses WHERE dose_id = link.dose_id),
  'takenAt', link.taken_at, 'helped', link.helped`;

// Links come back as JSON so that any number of attacks is one trip to the database's thread.
const SELECT_ATTACKS = `
  SELECT id, start_at AS startAt, end_at AS endAt, severity, locations,
    coalesce(notes, '') AS notes, created_at AS createdAt, updated_at AS updatedAt,
    ${buildLinksColumn('trigger', "'id', item.id")},
    ${buildLinksColumn('symptom', "'id', item.id")},
    ${buildLinksColumn('treatment', USE_FIELDS)}
  FROM attacks LEFT JOIN notes USING (notes_id)`;

const NEWEST_FIRST = 'ORDER BY start_at DESC, entry DESC';

const SELECT_ONGOING_ID = 'SELECT id FROM attacks WHERE end_at IS NULL';

async function selectAttacks(
  db: Connection,
  where: string,
  params: SqlValue[] = [],
): Promise<Attack[]> {
  const rows = await db.getAllAsync<AttackRow>(
    `${SELECT_ATTACKS} WHERE ${where} ${NEWEST_FIRST}`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    locations: JSON.parse(row.locations) as Attack['locations'],
    triggers: JSON.parse(row.triggers) as Attack['triggers'],
    symptoms: JSON.parse(row.symptoms) as Attack['symptoms'],
    treatments: JSON.parse(row.treatments) as Attack['treatments'],
  }));
}

async function selectAttack(
  db: Connection,
  where: string,
  params?: SqlValue[],
): Promise<Attack | null> {
  const [attack = null] = await selectAttacks(db, where, params);
  return attack;
}

export function getAttack(db: Connection, id: string): Promise<Attack | null> {
  return selectAttack(db, 'id = ?', [id]);
}

export function getOngoing(db: Connection): Promise<Attack | null> {
  return selectAttack(db, `id = (${SELECT_ONGOING_ID})`);
}

export function getJustEnded(db: Connection): Promise<Attack | null> {
  return selectAttack(db, 'id = (SELECT attack_id FROM just_ended)');
}

export async function getFirstStart(db: Connection): Promise<Instant | null> {
  const [row] = await db.getAllAsync<{ first: Instant | null }>(
    'SELECT min(start_at) AS first FROM attacks',
    [],
  );
  return row?.first ?? null;
}

export function listAttacksStarting(
  db: Connection,
  { from, to }: Period,
  triggerId: string | null,
): Promise<Attack[]> {
  return selectAttacks(
    db,
    `start_at >= ?1 AND start_at < ?2 AND (?3 IS NULL OR EXISTS (
      SELECT 1 FROM attack_triggers WHERE attack_id = attacks.id AND trigger_id = ?3))`,
    [from, to, triggerId],
  );
}

export function listAttacksTouching(db: Connection, { from, to }: Period): Promise<Attack[]> {
  // The longest duration gives start_at a lower bound, which limits the index range to scan.
  return selectAttacks(
    db,
    `id IN (
      SELECT id FROM attacks WHERE end_at > ?1 AND start_at < ?2
        AND start_at > ?1 - (SELECT max(end_at - start_at) FROM attacks)
      UNION ALL ${SELECT_ONGOING_ID} AND start_at < ?2
      UNION ALL SELECT attack_id FROM attack_treatments WHERE dated_at >= ?1 AND dated_at < ?2)`,
    [from, to],
  );
}

/** Builds a condition: `candidate` links to an item of `kind` whose name contains `termParam`. */
function buildNameCondition(kind: ItemKind, termParam: string): string {
  const { links, itemId } = TABLES[kind];
  const selectMatchingIds = `
    SELECT id FROM ${buildItemNameJoin(kind)} WHERE instr(search_key, ${termParam})`;
  // The first EXISTS is evaluated once and skips the link lookups if no name matches. The unary
  // plus disables the index on the item id, so SQLite reads only the links of `candidate`.
  return `EXISTS (${selectMatchingIds}) AND EXISTS (
    SELECT 1 FROM ${links} WHERE attack_id = candidate.id AND +${itemId} IN (${selectMatchingIds}))`;
}

/** Builds a condition: a name or the notes of `candidate` contain `termParam`. */
function buildTermCondition(termParam: string): string {
  // instr has no wildcard characters, unlike LIKE.
  return `(${buildNameCondition('trigger', termParam)}
    OR ${buildNameCondition('symptom', termParam)}
    OR ${buildNameCondition('treatment', termParam)}
    OR EXISTS (
      SELECT 1 FROM notes WHERE notes_id = candidate.notes_id AND instr(search_key, ${termParam})))`;
}

export function pageAttacks(
  db: Connection,
  { offset, limit, search = '' }: PageRequest,
): Promise<Attack[]> {
  const terms = searchTerms(search);
  const matches =
    terms.map((_, index) => buildTermCondition(`?${index + 3}`)).join(' AND ') || 'TRUE';
  return selectAttacks(
    db,
    `entry IN (
      SELECT entry FROM attacks candidate WHERE ${matches} ${NEWEST_FIRST} LIMIT ?1 OFFSET ?2)`,
    [limit, offset, ...terms],
  );
}
