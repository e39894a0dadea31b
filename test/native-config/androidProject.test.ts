import { XML } from 'expo/config-plugins';
import { readdirSync, readFileSync } from 'node:fs';

import { prebuild } from './prebuild';

let project: ReturnType<typeof prebuild>;

beforeAll(() => {
  project = prebuild('android');
});

afterAll(() => project.remove());

const read = (file) => XML.readXMLAsync({ path: project.path('android/app/src', file) });
const byName = (items) => Object.fromEntries(items.map((item) => [item.$.name, item._]));

async function application() {
  return (await read('main/AndroidManifest.xml')).manifest.application[0];
}

/** The colour that a theme's attribute resolves to. */
async function themeColour(theme, attribute, values = 'values') {
  const { style } = (await read('main/res/values/styles.xml')).resources;
  const { color } = (await read(`main/res/${values}/colors.xml`)).resources;
  const reference = byName(style.find(({ $ }) => $.name === theme).item)[attribute];
  return byName(color)[reference.replace('@color/', '')];
}

/** Merges as Gradle does: each manifest may add to or remove from those before it. */
async function mergedPermissions(manifests) {
  const permissions = new Set();
  for (const file of manifests) {
    const { manifest } = await read(file);
    const requests = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
      (tag) => manifest[tag] ?? [],
    );
    for (const { $ } of requests) {
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
      else permissions.add($['android:name']);
    }
  }
  return [...permissions];
}

function libraryManifests() {
  const { stdout } = project.run('expo/bin/autolinking', 'verify', '-p', 'android', '--json');
  return JSON.parse(stdout).dependencies.flatMap((library) =>
    readdirSync(library.path, { recursive: true })
      .filter((file) => /^(?!node_modules).*src.(main|release).AndroidManifest\w*\.xml$/.test(file))
      .map((file) => project.path(library.path, file)),
  );
}

it('leaves a release no permission, whatever the linked libraries ask for', async () => {
  const libraries = libraryManifests();
  const release = [...libraries, 'main/AndroidManifest.xml', 'release/AndroidManifest.xml'];

  expect(await mergedPermissions(libraries)).toContain('android.permission.INTERNET');
  expect(await mergedPermissions(release)).toEqual([]);
});

it('lets a debug build reach Metro', async () => {
  const debug = ['main/AndroidManifest.xml', 'debug/AndroidManifest.xml'];
  expect(await mergedPermissions(debug)).toContain('android.permission.INTERNET');
});

it('turns backup off', async () => {
  expect((await application()).$['android:allowBackup']).toBe('false');
});

it.each(['cloud-backup', 'device-transfer'])('keeps every file out of %s', async (route) => {
  const resource = (await application()).$['android:dataExtractionRules'];
  const rules = (await read(`main/res/${resource.slice(1)}.xml`))['data-extraction-rules'];
  const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

  expect(rules[route]).toEqual([
    { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
  ]);
});

it('is dark from the splash to the first frame', async () => {
  expect(await themeColour('Theme.App.SplashScreen', 'windowSplashScreenBackground')).toBe(
    '#0D0F1A',
  );
  expect(await themeColour('AppTheme', 'android:windowBackground')).toBe('#0D0F1A');
});

it('gives system dialogs a gold accent in light and dark', async () => {
  expect(await themeColour('AppTheme', 'colorAccent')).toBe('#7A5A0E');
  expect(await themeColour('AppTheme', 'colorAccent', 'values-night')).toBe('#D4A843');
});

it('turns with the device', async () => {
  expect((await application()).activity[0].$['android:screenOrientation']).toBe('unspecified');
});

it('has an adaptive icon that launchers can tint', async () => {
  const icon = (await read('main/res/mipmap-anydpi-v26/ic_launcher.xml'))['adaptive-icon'];
  expect(icon).toHaveProperty('foreground');
  expect(icon).toHaveProperty('monochrome');
});

it('keeps the identifier that installed journals belong to', () => {
  const gradle = readFileSync(project.path('android/app/build.gradle'), 'utf8');
  expect(gradle).toContain("applicationId 'app.lowlight.journal'");
});

it('keeps an open form through a change of orientation, theme, text size or language', async () => {
  const [activity] = (await application()).activity;
  expect(activity.$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['orientation', 'uiMode', 'fontScale', 'locale']),
  );
});
