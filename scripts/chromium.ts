import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_CHROMIUM_FEATURES = [
  // Chromium renders its address bar popups for each new context, at over 1 s of CPU time per test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // A second --disable-features switch replaces Playwright's, so the relevant entries follow.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Excludes Chromium's own network traffic and CPU use from tests and timings. */
export const CHROMIUM_ARGS: string[] = [
  '--disable-background-networking',
  '--disable-component-update',
  `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export function chromiumPath(): string {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const found =
    process.env.CHROMIUM_PATH ??
    COMMANDS.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}
