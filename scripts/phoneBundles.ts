import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

interface PhoneBundle {
  platform: string;
  /** Every module in the bundle, by its path from the project's root. */
  sources: string[];
  bytesWithAssets: number;
}

// Hermes publishes no compiler for Arm Linux.
const BYTECODE_FLAG =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

function readExported(file: string): unknown {
  return JSON.parse(readFileSync(path.join('dist', file), 'utf8'));
}

/** Exports the real entry into dist/ and describes what came out. */
export function exportPhoneBundles(): PhoneBundle[] {
  execSync(`expo export -p ios -p android --source-maps ${BYTECODE_FLAG}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const { fileMetadata } = readExported('metadata.json') as ExportMetadata;
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => {
    const { sources } = readExported(`${bundle}.map`) as { sources: string[] };
    const files = [bundle, ...new Set(assets.map((asset) => asset.path))];
    return {
      platform,
      sources: sources.map((source) => source.replace(/^\//, '')),
      bytesWithAssets: files.reduce((sum, file) => sum + statSync(path.join('dist', file)).size, 0),
    };
  });
}
