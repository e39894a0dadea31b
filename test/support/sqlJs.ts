import initSqlJs from 'sql.js';
import type { Database, JournalFile } from '../../src/data/journal';
import type { SqlValue } from '../../src/data/sqlite/connection';

// Closing a sql.js database deletes its file, so closeAsync resets the connection state instead.
const RESET_CONNECTION = `
  SAVEPOINT before_close;
  ROLLBACK;
  PRAGMA foreign_keys = OFF;
  PRAGMA secure_delete = OFF`;

let engine: ReturnType<typeof initSqlJs> | undefined;

const pendingDisposals: (() => void)[] = [];

/** Frees every file created so far. sql.js runs out of memory after a few thousand files. */
export function disposeSqlJsFiles(): void {
  for (const disposeFile of pendingDisposals.splice(0)) disposeFile();
}

/**
 * Creates an in-memory `JournalFile` on sql.js, from a copy of `contents` if given. As on a phone,
 * a new connection has foreign_keys and secure_delete off.
 */
export async function createSqlJsFile(contents?: Uint8Array) {
  const { Database: Sqlite } = await (engine ??= initSqlJs());
  let sqlite = new Sqlite(contents && Uint8Array.from(contents));
  pendingDisposals.push(() => sqlite.close());
  let openConnections = 0;
  let shouldFail = (_sql: string): boolean => false;
  const statements: string[] = [];

  function query(sql: string, params: SqlValue[] = []) {
    const statement = sqlite.prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  async function connect(): Promise<Database> {
    let isOpen = true;
    openConnections += 1;

    async function send<Result>(sql: string, params: SqlValue[], run: () => Result) {
      // A real driver answers later, which lets calls that aren't queued interleave.
      await Promise.resolve();
      if (!isOpen) throw new Error('Access to closed resource');
      statements.push(sql);
      // It quotes the values, as a driver may.
      if (shouldFail(sql)) throw new Error(`disk I/O error: ${sql} ${JSON.stringify(params)}`);
      return run();
    }

    return {
      execAsync: (sql) => send(sql, [], () => void sqlite.exec(sql)),
      runAsync: (sql, params) => send(sql, params, () => query(sql, params)),
      getAllAsync: (sql, params) => send(sql, params, () => query(sql, params) as never[]),
      async closeAsync() {
        if (!isOpen) throw new Error('Access to closed resource');
        isOpen = false;
        openConnections -= 1;
        sqlite.exec(RESET_CONNECTION);
      },
    };
  }

  async function remove(): Promise<void> {
    if (openConnections > 0) throw new Error('Unable to delete a database that is open');
    sqlite.close();
    sqlite = new Sqlite();
  }

  return {
    ...({ connect, remove } satisfies JournalFile),
    /** Every statement that a connection was sent. */
    statements,
    openConnections: () => openConnections,
    /** Runs one statement behind the store's back. */
    query,

    /** Every row of every table. */
    dump() {
      const tables = query("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
      return Object.fromEntries(
        tables.map(({ name }) => [name, query(`SELECT * FROM ${name} ORDER BY 1`)]),
      );
    },

    /**
     * Returns a copy of every page, including unused space and free pages. sql.js uses SQLite's
     * backup API for this, which throws if the header or the schema is corrupt.
     */
    bytes: (): Uint8Array => sqlite.export(),

    /** Fails the nth statement from now, counting from 1, without running it. */
    failStatement(nth: number): void {
      const target = statements.length + nth;
      shouldFail = () => statements.length === target;
    },

    /** Fails every statement that passes the test, until another fault is set. */
    failWhen(test: (sql: string) => boolean): void {
      shouldFail = test;
    },
  };
}

export type SqlJsFile = Awaited<ReturnType<typeof createSqlJsFile>>;
