import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

/** A copy of some of the project's files, for commands that write into the folder they run in. */
export function temporaryProject(files: string[]) {
  const folder = realpathSync(mkdtempSync(path.join(tmpdir(), 'lowlight-')));
  for (const file of files) {
    cpSync(path.join(ROOT, file), path.join(folder, file), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');

  return {
    path: (...parts: string[]) => path.resolve(folder, ...parts),
    run: (script: string, ...args: string[]) =>
      spawnSync(process.execPath, [path.join('node_modules', script), ...args], {
        cwd: folder,
        encoding: 'utf8',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      }),
    remove: () => rmSync(folder, { recursive: true }),
  };
}
