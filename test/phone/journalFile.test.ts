import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { journalFile } from '../../src/services/journalFile';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

async function captureOpenArguments() {
  await journalFile().connect();
  const [fileName, options, directory] = jest.mocked(openDatabaseAsync).mock.lastCall!;
  return { fileName, options, directory };
}

// Another name would orphan existing journals; another directory would be included in iOS backups.
it("opens journal.db in expo-sqlite's default directory", async () => {
  expect(await captureOpenArguments()).toMatchObject({
    fileName: 'journal.db',
    directory: undefined,
  });
});

it("bypasses expo-sqlite's connection cache", async () => {
  const { options } = await captureOpenArguments();
  expect(options).toMatchObject({ useNewConnection: true });
});

it('removes the file that it opens', async () => {
  const { fileName } = await captureOpenArguments();
  await journalFile().remove();
  expect(deleteDatabaseAsync).toHaveBeenCalledWith(fileName);
});
