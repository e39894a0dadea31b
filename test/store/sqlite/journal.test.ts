import { createJournal, type Journal } from '../../../src/data/journal';
import { durationOf } from '../../../src/domain/attackTimes';
import { formatDuration } from '../../../src/utils/format';
import { HOUR } from '../../../src/utils/time';
import { buildDraft, createSources } from '../../support/builders';
import { createSqlJsFile, type SqlJsFile } from '../../support/sqlJs';
import { getErrorCode, listAllAttacks, readSnapshot, setUpSqliteStore } from '../../support/stores';
import { setUpPopulatedStore } from '../support/populatedStore';

describe('a journal', () => {
  let file: SqlJsFile;
  let journal: Journal;

  beforeEach(async () => {
    file = await createSqlJsFile();
    journal = createJournal(file, createSources());
  });

  describe('open', () => {
    it('returns the same store to concurrent callers', async () => {
      const [firstStore, secondStore] = await Promise.all([journal.open(), journal.open()]);
      expect(secondStore).toBe(firstStore);
    });

    it.each([
      ['foreign_keys', 1],
      ['secure_delete', 1],
      ['temp_store', 2],
      ['journal_mode', 'delete'],
    ])('leaves PRAGMA %s at %s', async (pragma, expectedValue) => {
      await journal.open();
      expect(file.query(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expectedValue }]);
    });

    it('rejects with open_failed if the connection fails', async () => {
      jest.spyOn(file, 'connect').mockRejectedValueOnce(new Error('unable to open database file'));
      expect(await getErrorCode(journal.open())).toBe('open_failed');
    });

    it('rejects with open_failed, not damaged, on an I/O error', async () => {
      file.failWhen(() => true);
      expect(await getErrorCode(journal.open())).toBe('open_failed');
    });

    it('succeeds on a retry after a failure of any statement', async () => {
      await journal.open();
      for (const index of file.statements.keys()) {
        const failingFile = await createSqlJsFile();
        const failingJournal = createJournal(failingFile, createSources());
        failingFile.failStatement(index + 1);
        expect(await getErrorCode(failingJournal.open())).toBe('open_failed');
        expect(await getErrorCode(failingJournal.open())).toBeNull();
      }
    });

    it('closes the connection of a failed attempt before it retries', async () => {
      file.failStatement(1);
      await getErrorCode(journal.open());
      await journal.open();
      expect(file.openConnections()).toBe(1);
    });
  });

  describe('discard', () => {
    beforeEach(async () => {
      await (await journal.open()).saveAttack(buildDraft());
    });

    it('makes the next open return an empty store', async () => {
      await journal.discard();
      expect(await listAllAttacks(await journal.open())).toEqual([]);
    });

    it('completes before an open that is called while it is pending', async () => {
      const [, store] = await Promise.all([journal.discard(), journal.open()]);
      expect(await listAllAttacks(store)).toEqual([]);
    });

    it('makes writes to the previous store fail', async () => {
      const previousStore = await journal.open();
      await journal.discard();
      expect(await getErrorCode(previousStore.saveAttack(buildDraft()))).toBe('write_failed');
    });

    describe('when the file cannot be removed', () => {
      beforeEach(() => {
        jest.spyOn(file, 'remove').mockRejectedValueOnce(new Error('permission denied'));
      });

      it('rejects with write_failed', async () => {
        expect(await getErrorCode(journal.discard())).toBe('write_failed');
      });

      it('keeps the journal readable', async () => {
        await getErrorCode(journal.discard());
        expect(await listAllAttacks(await journal.open())).toHaveLength(1);
      });
    });
  });
});

describe('reopening a journal file', () => {
  it('restores every record', async () => {
    const { store, file } = await setUpPopulatedStore();
    const reopened = await setUpSqliteStore(file.bytes());
    expect(await readSnapshot(reopened.store)).toEqual(await readSnapshot(store));
  });

  it('does not modify the file', async () => {
    const originalBytes = (await setUpPopulatedStore()).file.bytes();
    const reopened = await setUpSqliteStore(originalBytes);
    expect(Buffer.compare(reopened.file.bytes(), originalBytes)).toBe(0);
  });

  it('reports 2:00 for an attack saved as ongoing two hours earlier', async () => {
    const { store, file, clock } = await setUpSqliteStore();
    await store.saveAttack(buildDraft({ startAt: clock.now(), endAt: null }));
    const reopened = await setUpSqliteStore(file.bytes());
    const attack = await reopened.store.getOngoing();
    expect(attack && formatDuration(durationOf(attack, clock.now() + 2 * HOUR))).toBe('2:00');
  });
});
