import type { Connection } from '../../../src/data/sqlite/connection';
import { applyMigrations } from '../../../src/data/sqlite/migrate';
import { createSqlJsFile, type SqlJsFile } from '../../support/sqlJs';

const CREATE_TABLES = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY, history TEXT);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES (1, '1');
  INSERT INTO children VALUES (1);`;

const buildMigration = (version: number) => `UPDATE parents SET history = history || ',${version}'`;

const MIGRATIONS = [CREATE_TABLES, buildMigration(2), buildMigration(3), buildMigration(4)];

describe('applyMigrations', () => {
  let file: SqlJsFile;
  let db: Connection;

  beforeEach(async () => {
    file = await createSqlJsFile();
    db = await file.connect();
    await db.execAsync('PRAGMA foreign_keys = ON');
  });

  describe.each([0, 1, 2, 3, 4])('from version %i to 4', (version) => {
    beforeEach(async () => {
      await applyMigrations(db, MIGRATIONS.slice(0, version));
      await applyMigrations(db, MIGRATIONS);
    });

    it('runs each pending migration once, in order', () => {
      expect(file.query('SELECT history FROM parents')).toEqual([{ history: '1,2,3,4' }]);
    });

    it('sets user_version', () => {
      expect(file.query('PRAGMA user_version')).toEqual([{ user_version: 4 }]);
    });
  });

  it('keeps child rows when a migration rebuilds their parent table', async () => {
    const rebuildParents = `
      CREATE TABLE new_parents (id INTEGER PRIMARY KEY);
      INSERT INTO new_parents SELECT id FROM parents;
      DROP TABLE parents;
      ALTER TABLE new_parents RENAME TO parents;`;
    await applyMigrations(db, [CREATE_TABLES, rebuildParents]);
    expect(file.query('SELECT * FROM children')).toEqual([{ parent_id: 1 }]);
  });

  it('rejects a file that has a version but no tables as damaged', async () => {
    file.query('PRAGMA user_version = 1');
    await expect(applyMigrations(db, MIGRATIONS)).rejects.toMatchObject({ code: 'damaged' });
  });

  describe.each([
    ['fails halfway', 'DELETE FROM children; SELECT * FROM missing_table', 'no such table'],
    ['leaves an orphan row', 'INSERT INTO children VALUES (99)', /foreign key/i],
  ])('when migration 3 %s', (_description, failingMigration, expectedMessage) => {
    const applyFailingMigrations = () =>
      applyMigrations(db, [CREATE_TABLES, buildMigration(2), failingMigration]);

    beforeEach(() => applyMigrations(db, [CREATE_TABLES]));

    it('rejects', async () => {
      await expect(applyFailingMigrations()).rejects.toThrow(expectedMessage);
    });

    it('leaves the version 1 file byte-identical', async () => {
      const originalBytes = file.bytes();
      await applyFailingMigrations().catch(() => undefined);
      expect(Buffer.compare(file.bytes(), originalBytes)).toBe(0);
    });

    it('applies corrected migrations on the same connection', async () => {
      await applyFailingMigrations().catch(() => undefined);
      await applyMigrations(db, MIGRATIONS);
      expect(file.query('SELECT history FROM parents')).toEqual([{ history: '1,2,3,4' }]);
    });
  });
});
