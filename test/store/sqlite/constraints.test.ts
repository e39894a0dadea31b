import type { SqlJsFile } from '../../support/sqlJs';
import { ITEM_KINDS } from '../../support/stores';
import { setUpPopulatedStore } from '../support/populatedStore';

// These statements bypass the store's validation, so only the schema can reject them.
describe('schema constraints', () => {
  let file: SqlJsFile;
  beforeEach(async () => ({ file } = await setUpPopulatedStore()));

  it('reject a second ongoing attack', () => {
    expect(() => file.query('UPDATE attacks SET end_at = NULL')).toThrow('one_ongoing_attack');
  });

  it.each([
    'UPDATE attacks SET end_at = start_at',
    'UPDATE attacks SET severity = 0',
    'UPDATE attacks SET severity = 11',
    "UPDATE attacks SET locations = 'left'",
    'UPDATE triggers SET hidden = 2',
    'UPDATE triggers SET use_count = -1',
    "UPDATE treatments SET type = 'vitamin'",
    "UPDATE attack_treatments SET helped = 'maybe'",
    'UPDATE attack_treatments SET taken_at = dated_at + 1',
    'INSERT INTO just_ended SELECT 2, attack_id FROM just_ended',
  ])('reject %s', (sql) => {
    expect(() => file.query(sql)).toThrow('CHECK constraint failed');
  });

  it('reject a fractional severity', () => {
    expect(() => file.query('UPDATE attacks SET severity = 5.5')).toThrow('cannot store REAL');
  });

  it.each([
    ['notes', 'notes', 0],
    ['notes', 'notes', 2001],
    ['names', 'name', 0],
    ['names', 'name', 41],
    ['doses', 'dose', 0],
    ['doses', 'dose', 41],
  ])('reject %s.%s of length %i', (table, column, length) => {
    const sql = `UPDATE ${table} SET ${column} = ?`;
    expect(() => file.query(sql, ['x'.repeat(length)])).toThrow('CHECK constraint failed');
  });

  it.each(['attack_triggers', 'attack_symptoms'])('reject a duplicate link in %s', (table) => {
    const sql = `UPDATE ${table} SET attack_id = (SELECT min(id) FROM attacks)`;
    expect(() => file.query(sql)).toThrow('UNIQUE constraint failed');
  });

  describe.each(ITEM_KINDS)('on %ss', (kind) => {
    /** Copies the name of the first item to a new row of `names`, and returns that row's id. */
    function copyFirstName(): number {
      const [row] = file.query(`
        INSERT INTO names SELECT NULL, name, name_key, search_key FROM names
        WHERE name_id = (SELECT min(name_id) FROM ${kind}s) RETURNING name_id`);
      return Number(row.name_id);
    }

    it('reject a new item with an existing name_key', () => {
      const sql = `INSERT INTO ${kind}s (id, name_id, created_at) VALUES ('new', ?, 0)`;
      expect(() => file.query(sql, [copyFirstName()])).toThrow(
        'UNIQUE constraint failed: name_key',
      );
    });

    it('reject a rename to an existing name_key', () => {
      const sql = `UPDATE ${kind}s SET name_id = ? WHERE name_id = (SELECT max(name_id) FROM ${kind}s)`;
      expect(() => file.query(sql, [copyFirstName()])).toThrow(
        'UNIQUE constraint failed: name_key',
      );
    });

    it.each(['attack_id', `${kind}_id`])('reject a link with an unknown %s', (column) => {
      const sql = `UPDATE attack_${kind}s SET ${column} = 'unknown-' || id`;
      expect(() => file.query(sql)).toThrow('FOREIGN KEY constraint failed');
    });

    it.each(['attacks', `${kind}s`])('cascade a delete from %s to the links', (table) => {
      file.query(`DELETE FROM ${table}`);
      expect(file.query(`SELECT * FROM attack_${kind}s`)).toEqual([]);
    });
  });
});
