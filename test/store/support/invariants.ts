import type { SqlJsFile } from '../../support/sqlJs';
import { ITEM_KINDS } from '../../support/stores';

/** Selects the ids that do not have exactly one live text row and exactly one reference. */
function buildTextReferenceQuery(table: string, column: string, referencesSql: string): string {
  return `
    SELECT id FROM (
      SELECT rowid AS id, 1 AS is_text FROM ${table} WHERE typeof(${column}) = 'text'
      UNION ALL SELECT *, 0 FROM (${referencesSql}))
    WHERE id IS NOT NULL GROUP BY id HAVING sum(is_text) <> 1 OR sum(NOT is_text) <> 1`;
}

/** Each query selects the rows that violate one invariant. */
const VIOLATION_QUERIES = {
  integrity: "SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'",
  foreignKeys: 'PRAGMA foreign_key_check',
  singleOngoingAttack: 'SELECT id FROM attacks WHERE end_at IS NULL LIMIT 1 OFFSET 1',
  justEndedHasEnd: 'SELECT id FROM just_ended JOIN attacks ON id = attack_id WHERE end_at IS NULL',
  datedAt: `
    SELECT link.id FROM attack_treatments link JOIN attacks ON attacks.id = attack_id
    WHERE dated_at <> coalesce(taken_at, start_at)`,
  useCounts: ITEM_KINDS.map(
    (kind) => `
      SELECT id FROM ${kind}s item
      WHERE use_count <> (SELECT count(*) FROM attack_${kind}s WHERE ${kind}_id = item.id)`,
  ).join(' UNION ALL '),
  notesReferences: buildTextReferenceQuery('notes', 'notes', 'SELECT notes_id FROM attacks'),
  doseReferences: buildTextReferenceQuery('doses', 'dose', 'SELECT dose_id FROM attack_treatments'),
  nameReferences: buildTextReferenceQuery(
    'names',
    'name',
    ITEM_KINDS.map((kind) => `SELECT name_id FROM ${kind}s`).join(' UNION ALL '),
  ),
};

/** Returns the names of the invariants that the rows of `file` violate. */
export function findViolatedInvariants(file: SqlJsFile): string[] {
  return Object.entries(VIOLATION_QUERIES)
    .filter(([, sql]) => file.query(sql).length > 0)
    .map(([name]) => name);
}
