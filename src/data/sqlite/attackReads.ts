import { searchTerms } from '../../domain/search';
import type { Attack, Instant, ItemKind, Period } from '../../types/journal';
import type { PageRequest } from '../JournalStore';
import type { Connection, SqlValue } from './connection';
import { TABLES } from './tables';

type JsonColumn = 'locations' | 'triggers' | 'symptoms' | 'treatments';
type AttackRow = Omit<Attack, JsonColumn> & Record<JsonColumn, string>;

function linksAsJson(kind: ItemKind, fields: string): string {
  const { items, links, itemId } = TABLES[kind];
  return `(
    SELECT json_group_array(json_object(${fields}, 'name', item.name) ORDER BY link.position)
    FROM ${links} link JOIN ${items} item ON item.id = link.${itemId}
    WHERE link.attack_id = attacks.id
  ) AS ${items}`;
}

const USE_FIELDS = `'id', link.id, 'attackId', link.attack_id, 'treatmentId', item.id,
  'type', item.type, 'dose', link.dose, 'takenAt', link.taken_at, 'helped', link.helped`;

// Links come back as JSON so that any number of attacks is one trip to the database's thread.
const SELECT_ATTACKS = `
  SELECT id, start_at AS startAt, end_at AS endAt, severity, locations, notes,
    created_at AS createdAt, updated_at AS updatedAt,
    ${linksAsJson('trigger', "'id', item.id")},
    ${linksAsJson('symptom', "'id', item.id")},
    ${linksAsJson('treatment', USE_FIELDS)}
  FROM attacks`;

const NEWEST_FIRST = 'ORDER BY start_at DESC, entry DESC';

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
  return selectAttack(db, 'end_at IS NULL');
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
  return selectAttacks(
    db,
    `id IN (
      SELECT id FROM attacks INDEXED BY attacks_by_end WHERE end_at > ?1 AND start_at < ?2
      UNION ALL SELECT id FROM attacks WHERE end_at IS NULL AND start_at < ?2
      UNION ALL SELECT attack_id FROM attack_treatments WHERE dated_at >= ?1 AND dated_at < ?2)`,
    [from, to],
  );
}

// instr, unlike LIKE, gives no character a special meaning.
function holdsTerm(param: string): string {
  const inNames = Object.values(TABLES).map(
    ({ items, links, itemId }) => `candidate.id IN (
      SELECT attack_id FROM ${links}
      WHERE ${itemId} IN (SELECT id FROM ${items} WHERE instr(search_key, ${param})))`,
  );
  const inNotes = `EXISTS (
    SELECT 1 FROM searchable_notes WHERE entry = candidate.entry AND instr(search_key, ${param}))`;
  return `(${[...inNames, inNotes].join(' OR ')})`;
}

export function pageAttacks(
  db: Connection,
  { offset, limit, search = '' }: PageRequest,
): Promise<Attack[]> {
  const terms = searchTerms(search);
  const matches = terms.map((_, index) => holdsTerm(`?${index + 3}`)).join(' AND ') || 'TRUE';
  return selectAttacks(
    db,
    `entry IN (
      SELECT entry FROM attacks candidate WHERE ${matches} ${NEWEST_FIRST} LIMIT ?1 OFFSET ?2)`,
    [limit, offset, ...terms],
  );
}
