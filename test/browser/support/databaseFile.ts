import { expect, type Page } from '@playwright/test';
import { Buffer } from 'node:buffer';
import initSqlJs, { type SqlValue } from 'sql.js';

// On the web, expo-sqlite stores a pool of randomly named files in the origin private file system.
// Each file starts with a header that holds its NUL-terminated SQLite path.
const POOL_DIRECTORY = 'expo-sqlite';
const POOL_HEADER_SIZE = 4096;

// See "The Database Header" in SQLite's file format documentation.
const SQLITE_HEADER_SIZE = 100;
const PAGE_SIZE_OFFSET = 16;
const USER_VERSION_OFFSET = 60;

interface PoolFile {
  fileName: string;
  sqlitePath: string;
  /** The content after the pool header. */
  bytes: Buffer;
}

/** Reads every file in the pool, including unassigned files and rollback journals. */
export async function readPoolFiles(page: Page): Promise<PoolFile[]> {
  const files = await page.evaluate(async (directoryName) => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(directoryName);
    const entries = [];
    for await (const fileName of directory.keys()) {
      const file = await (await directory.getFileHandle(fileName)).getFile();
      entries.push({ fileName, content: new Uint8Array(await file.arrayBuffer()) });
    }
    return entries;
  }, POOL_DIRECTORY);

  return files.map(({ fileName, content }) => ({
    fileName,
    sqlitePath: Buffer.from(content.subarray(0, content.indexOf(0))).toString(),
    bytes: Buffer.from(content.subarray(POOL_HEADER_SIZE)),
  }));
}

export async function readDatabaseFile(page: Page): Promise<PoolFile> {
  const file = (await readPoolFiles(page)).find(({ sqlitePath }) => sqlitePath.endsWith('.db'));
  if (!file) throw new Error(`No file in "${POOL_DIRECTORY}" has a SQLite path ending in ".db".`);
  return file;
}

/** Runs `sql` on a copy of the database file and returns the rows. */
export async function queryDatabase(page: Page, sql: string): Promise<SqlValue[][]> {
  const { Database } = await initSqlJs();
  const database = new Database((await readDatabaseFile(page)).bytes);
  const [result] = database.exec(sql);
  database.close();
  return result?.values ?? [];
}

/** Navigates to a same-origin page that doesn't run the app, and waits for the file locks. */
export async function unloadApp(page: Page): Promise<void> {
  await page.goto('/metadata.json');
  await waitForUnlockedFiles(page);
}

/** The SQLite worker releases its file locks asynchronously after its page has closed. */
export async function waitForUnlockedFiles(page: Page): Promise<void> {
  async function openEachFileForWriting(directoryName: string): Promise<void> {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(directoryName);
    for await (const fileName of directory.keys()) {
      const stream = await (await directory.getFileHandle(fileName)).createWritable();
      await stream.abort();
    }
  }
  await expect(() => page.evaluate(openEachFileForWriting, POOL_DIRECTORY)).toPass();
}

/** Unloads the app, applies `mutateBytes` to the database file, and returns the new content. */
export async function modifyDatabaseFile(
  page: Page,
  mutateBytes: (bytes: Buffer) => void,
): Promise<Buffer> {
  await unloadApp(page);
  const { fileName, bytes } = await readDatabaseFile(page);
  mutateBytes(bytes);

  await page.evaluate(
    async ({ directoryName, fileName, position, data }) => {
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle(directoryName);
      const file = await directory.getFileHandle(fileName);
      const stream = await file.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position, data });
      await stream.close();
    },
    {
      directoryName: POOL_DIRECTORY,
      fileName,
      position: POOL_HEADER_SIZE,
      data: new Uint8Array(bytes),
    },
  );
  return bytes;
}

export function corruptHeader(bytes: Buffer): void {
  bytes.fill('x', 0, SQLITE_HEADER_SIZE);
}

/** Preserves the first page, so SQLite still recognises the file as a database. */
export function corruptPages(bytes: Buffer): void {
  bytes.fill('x', bytes.readUInt16BE(PAGE_SIZE_OFFSET), bytes.length / 4);
}

export function setNewerSchemaVersion(bytes: Buffer): void {
  bytes.writeUInt32BE(999, USER_VERSION_OFFSET);
}
