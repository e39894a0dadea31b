import plist from '@expo/plist';
import { readFileSync } from 'node:fs';

import { prebuild } from './prebuild';

let project: ReturnType<typeof prebuild>;

beforeAll(() => {
  project = prebuild('ios');
});

afterAll(() => project.remove());

const read = (file) => readFileSync(project.path('ios', file), 'utf8');
const readPlist = (file) => plist.parse(read(`Lowlight/${file}`));
const xcodeProject = () => read('Lowlight.xcodeproj/project.pbxproj');
const autolinking = (...args) =>
  JSON.parse(project.run('expo/bin/autolinking', ...args, '--json').stdout);

it('asks for no permission', () => {
  expect(read('Lowlight/Info.plist')).not.toContain('UsageDescription');
});

it('has no entitlement, so no iCloud, Health or push', () => {
  expect(readPlist('Lowlight.entitlements')).toEqual({});
});

it("keeps the journal's folder out of the Files app", () => {
  expect(readPlist('Info.plist').UIFileSharingEnabled).toBeFalsy();
});

it('links the module that excludes the journal from backups', () => {
  expect(autolinking('resolve', '-p', 'apple').modules).toContainEqual(
    expect.objectContaining({
      pods: [expect.objectContaining({ podName: 'BackupExclusion' })],
      appDelegateSubscribers: ['BackupExclusionSubscriber'],
    }),
  );
});

// iOS has no network permission to withhold, so check that a library sends nothing before listing it.
it('links no other native library than these', () => {
  const linked = autolinking('verify', '-p', 'ios').dependencies.map(({ name }) => name);
  expect(linked.sort()).toEqual([
    '@expo/dom-webview',
    '@expo/log-box',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/slider',
    '@react-native-picker/picker',
    'expo',
    'expo-asset',
    'expo-constants',
    'expo-crypto',
    'expo-file-system',
    'expo-font',
    'expo-haptics',
    'expo-keep-awake',
    'expo-localization',
    'expo-modules-core',
    'expo-modules-jsi',
    'expo-splash-screen',
    'expo-sqlite',
    'expo-system-ui',
    'react-native',
    'react-native-gesture-handler',
    'react-native-keyboard-controller',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-svg',
    'react-native-worklets',
  ]);
});

it('ships a privacy manifest with no tracking and no collected data', () => {
  expect(xcodeProject()).toContain('PrivacyInfo.xcprivacy in Resources');
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

it('gives a reason for each restricted API that the libraries call', () => {
  const reasons = readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes.map((api) => [
    api.NSPrivacyAccessedAPIType,
    api.NSPrivacyAccessedAPITypeReasons,
  ]);
  expect(Object.fromEntries(reasons)).toEqual({
    NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
    NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  });
});

it('fetches no updates', () => {
  expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
});

it('is dark from the splash to the first frame', () => {
  const splash = read('Lowlight/Images.xcassets/SplashScreenBackground.colorset/Contents.json');
  const { red, green, blue } = JSON.parse(splash).colors[0].color.components;

  expect([red, green, blue].map((part) => Math.round(part * 255))).toEqual([0x0d, 0x0f, 0x1a]);
  expect(readPlist('Info.plist').RCTRootViewBackgroundColor).toBe(0xff0d0f1a);
});

it("can follow the system's appearance", () => {
  expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
});

it('runs on iPad in all four orientations', () => {
  expect(xcodeProject()).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(readPlist('Info.plist')['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

it('adopts the scene life cycle that current Xcode requires', () => {
  expect(readPlist('Info.plist')).toHaveProperty('UIApplicationSceneManifest');
});

it('keeps the identifier that installed journals belong to', () => {
  expect(xcodeProject()).toContain('PRODUCT_BUNDLE_IDENTIFIER = "app.lowlight.journal"');
});
