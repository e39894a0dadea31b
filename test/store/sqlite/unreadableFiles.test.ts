import { createJournal, type Journal } from '../../../src/data/journal';
import { MIGRATIONS } from '../../../src/data/sqlite/migrations';
import { buildDraft, createSources } from '../../support/builders';
import { createSqlJsFile, type SqlJsFile } from '../../support/sqlJs';
import { getErrorCode, listAllAttacks, setUpSqliteStore } from '../../support/stores';
import { setUpPopulatedStore } from '../support/populatedStore';

const PAGE_SIZE = 4096;
const SET_NEWER_VERSION = `PRAGMA user_version = ${MIGRATIONS.length + 1}`;

/** Returns the bytes of a populated journal after running `statements` on it. */
async function buildJournalBytes(...statements: string[]): Promise<Uint8Array> {
  const { file } = await setUpPopulatedStore();
  for (const sql of statements) file.query(sql);
  return file.bytes();
}

type FileCase = [description: string, expectedCode: string, buildBytes: () => Promise<Uint8Array>];

const UNPARSEABLE_FILES: FileCase[] = [
  ['is not a database', 'damaged', async () => Buffer.from('not a database '.repeat(500))],
  ['is zero-filled', 'damaged', async () => (await buildJournalBytes()).fill(0)],
  ['is truncated to 50 bytes', 'damaged', async () => (await buildJournalBytes()).slice(0, 50)],
  [
    'is truncated to 8 pages',
    'damaged',
    async () => (await buildJournalBytes()).slice(0, 8 * PAGE_SIZE),
  ],
  [
    'has a corrupt format number',
    'damaged',
    async () => (await buildJournalBytes()).fill(0x7f, 44, 48),
  ],
  [
    'has a corrupt schema page',
    'damaged',
    async () => (await buildJournalBytes()).fill(0xff, 100, PAGE_SIZE),
  ],
  [
    'has a newer version with unsupported syntax',
    'newer_version',
    () =>
      buildJournalBytes(
        SET_NEWER_VERSION,
        'PRAGMA writable_schema = ON',
        "UPDATE sqlite_schema SET sql = sql || ', FUTURE_OPTION' WHERE name = 'attacks'",
      ),
  ],
];

const WRONG_VERSION_FILES: FileCase[] = [
  ['has tables but version 0', 'damaged', () => buildJournalBytes('PRAGMA user_version = 0')],
  ['has a negative version', 'damaged', () => buildJournalBytes('PRAGMA user_version = -1')],
  ['has a newer version', 'newer_version', () => buildJournalBytes(SET_NEWER_VERSION)],
];

const WRITE_STATEMENT =
  /\b(BEGIN|CREATE|DROP|ALTER|INSERT|REPLACE|UPDATE|DELETE|VACUUM)\b|(user_version|journal_mode) =/;

describe.each([...UNPARSEABLE_FILES, ...WRONG_VERSION_FILES])(
  'opening a file that %s',
  (_description, expectedCode, buildBytes) => {
    let file: SqlJsFile;
    let journal: Journal;
    let errorCode: string | null;

    beforeEach(async () => {
      file = await createSqlJsFile(await buildBytes());
      jest.spyOn(file, 'remove');
      journal = createJournal(file, createSources());
      errorCode = await getErrorCode(journal.open());
    });

    it(`rejects with ${expectedCode}`, () => {
      expect(errorCode).toBe(expectedCode);
    });

    // sql.js cannot export an unparseable file, so this checks the statements instead of the bytes.
    it('sends no write statement', () => {
      expect(file.statements.filter((sql) => WRITE_STATEMENT.test(sql))).toEqual([]);
    });

    it('does not remove the file', () => {
      expect(file.remove).not.toHaveBeenCalled();
    });

    it('succeeds after discard', async () => {
      await journal.discard();
      expect(await listAllAttacks(await journal.open())).toEqual([]);
    });
  },
);

it.each(WRONG_VERSION_FILES)(
  'a file that %s stays byte-identical',
  async (_description, _code, buildBytes) => {
    const originalBytes = await buildBytes();
    const file = await createSqlJsFile(originalBytes);
    await getErrorCode(createJournal(file, createSources()).open());
    expect(Buffer.compare(file.bytes(), originalBytes)).toBe(0);
  },
);

describe.each(['attacks', 'notes', 'names', 'attack_triggers'])(
  'a file with a corrupt page in %s',
  (table) => {
    const DRAFT = buildDraft({ triggers: ['Heat'], notes: 'New notes' });

    async function setUpCorruptStore() {
      const { file } = await setUpPopulatedStore();
      const [row] = file.query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table]);
      const pageEnd = Number(row.rootpage) * PAGE_SIZE;
      const originalBytes = file.bytes().fill(0xff, pageEnd - PAGE_SIZE, pageEnd);
      return { originalBytes, ...(await setUpSqliteStore(originalBytes)) };
    }

    it('rejects a read with damaged', async () => {
      const { store } = await setUpCorruptStore();
      expect(await getErrorCode(listAllAttacks(store))).toBe('damaged');
    });

    it('rejects a write with damaged', async () => {
      const { store } = await setUpCorruptStore();
      expect(await getErrorCode(store.saveAttack(DRAFT))).toBe('damaged');
    });

    it('stays byte-identical after the rejected write', async () => {
      const { store, file, originalBytes } = await setUpCorruptStore();
      await getErrorCode(store.saveAttack(DRAFT));
      expect(Buffer.compare(file.bytes(), originalBytes)).toBe(0);
    });
  },
);
