import { mkdirSync, writeFileSync } from 'node:fs';

import { temporaryProject } from './temporaryProject';

const OFFLINE = 'Nothing leaves the device';
const HERMES = 'Hermes lacks';
const LAYERS = 'down the layers';

// Each row is a folder, a line of code in it, and part of the complaint.
const REFUSED = [
  ['src/hooks', "fetch('/')", OFFLINE],
  ['src/hooks', "globalThis.fetch('/')", OFFLINE],
  ['src/services', 'new XMLHttpRequest()', OFFLINE],
  ['src/services', "new WebSocket('/')", OFFLINE],
  ['src/services', "new EventSource('/')", OFFLINE],
  ['src/services', "navigator.sendBeacon('/')", OFFLINE],
  ['src/services', "import 'expo/fetch'", OFFLINE],
  ['src/constants', "export const image = { uri: 'https://example.com/a.png' }", OFFLINE],
  ['app', "import { Linking } from 'react-native'", OFFLINE],
  ['app', "import { Share } from 'react-native'", OFFLINE],
  ['app', "console.error('Stress')", 'console'],
  ['src/domain', '[2, 1].toSorted()', HERMES],
  ['src/domain', 'Object.groupBy([1], String)', HERMES],
  ['src/domain', 'new Set([1]).values().map(String)', HERMES],
  ['src/utils', 'new Intl.PluralRules()', HERMES],
  ['src/utils', 'Temporal.Now.instant()', HERMES],
  ['src/utils', 'new Intl.DateTimeFormat()', 'use date-fns'],
  ['src/utils', "'a'.localeCompare('b')", 'Intl.Collator'],
  ['src/data', 'db.withTransactionAsync(write)', 'half a write'],
  ['src/domain', "import '../data/part'", LAYERS],
  ['src/hooks', "import '../components/common/part'", LAYERS],
  ['src/components/common', "import '../../../app/part'", LAYERS],
  ['src/components/common', "import '../native/part'", 'entry point'],
  ['src/hooks', "import '../services/part'", 'entry point'],
  ['app', "import '../src/services/part'", 'entry point'],
  ['app', "import '../dev/part'", 'does not ship'],
  ['src/data', "import '../../test/part'", 'does not ship'],
  ['src/components/common', "import '@react-navigation/native'", 'Only app/'],
  ['app', "import '@tanstack/react-query'", 'src/hooks'],
  ['src/data', "import 'expo-sqlite'", 'src/services'],
  ['src/hooks', "import '@react-native-async-storage/async-storage'", 'src/services'],
  ['src/domain', "import 'react'", 'plain TypeScript'],
  ['src/utils', "import 'date-fns'", 'subpath'],
  ['app', "import '@expo/vector-icons'", 'subpath'],
  ['app', "export const gold = '#D4A843'", 'Colours'],
  ['app', "export const style = { backgroundColor: 'white' }", 'Colours'],
];

const ALLOWED = [
  ['app', "import '@react-navigation/native'"],
  ['app', "import '../src/components/common/part'"],
  ['dev', "import '../src/services/part'"],
  ['src/components/native', "import './part'"],
  ['src/hooks', "import '@tanstack/react-query'"],
  ['src/services', "import 'expo-sqlite'"],
  ['src/domain', 'Object.keys({}).map(Number)'],
  ['src/utils', "import 'date-fns/format'"],
  ['src/constants', "export const gold = '#D4A843'"],
  ['test', "import '../src/components/native/part'"],
];

const complaints = new Map<string, string>();
let project: ReturnType<typeof temporaryProject>;

const fileFor = (folder: string, code: string) =>
  project.path(folder, `${Buffer.from(code).toString('hex')}.ts`);

beforeAll(() => {
  project = temporaryProject([
    'eslint.config.js',
    'tsconfig.json',
    'tsconfig.node.json',
    'dev/tsconfig.json',
  ]);
  for (const [folder, code] of [...REFUSED, ...ALLOWED]) {
    mkdirSync(project.path(folder), { recursive: true });
    writeFileSync(project.path(folder, 'part.ts'), '');
    writeFileSync(fileFor(folder, code), code);
  }

  const { stdout, stderr } = project.run('eslint/bin/eslint.js', '--format', 'json');
  if (!stdout) throw new Error(stderr);
  for (const { filePath, messages } of JSON.parse(stdout)) {
    complaints.set(filePath, messages.map(({ message }) => message).join('\n'));
  }
});

afterAll(() => project.remove());

it.each(REFUSED)('refuses in %s: %s', (folder, code, complaint) => {
  expect(complaints.get(fileFor(folder, code))).toContain(complaint);
});

it.each(ALLOWED)('allows in %s: %s', (folder, code) => {
  expect(complaints.get(fileFor(folder, code))).toBe('');
});
