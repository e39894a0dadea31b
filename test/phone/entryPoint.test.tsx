import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import { App } from '../../app/App';
import '../../index';
import { AndroidDateTimeEditor } from '../../src/components/native/AndroidDateTimeEditor';
import { IosDateTimeEditor } from '../../src/components/native/IosDateTimeEditor';
import { PhoneSlider } from '../../src/components/native/PhoneSlider';
import type { Parts } from '../../src/contexts/PartsContext';
import { phoneDevice } from '../../src/services/phoneDevice';
import { flushUpdates } from '../support/asyncUpdates';
import { createSqlJsFile } from '../support/sqlJs';
import { pressControls } from '../support/userActions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// index.ts runs once, at import, and mock calls are cleared before each test.
const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;
const preventAutoHideCallCount = jest.mocked(preventAutoHideAsync).mock.calls.length;

let database: SQLiteDatabase;

beforeAll(async () => {
  const file = await createSqlJsFile();
  database = (await file.connect()) as SQLiteDatabase;
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
});

async function renderRootComponent(): Promise<Parts> {
  render(<RootComponent />);
  await flushUpdates();
  return screen.UNSAFE_getByType(App).props.parts;
}

it('prevents the splash screen from hiding before the first render', () => {
  expect(preventAutoHideCallCount).toBe(1);
});

it.each([
  ['settings', AsyncStorage],
  ['device', phoneDevice],
  ['Slider', PhoneSlider],
  ['DateTimeEditor', Platform.OS === 'ios' ? IosDateTimeEditor : AndroidDateTimeEditor],
] as const)("passes the phone's %s to App", async (partName, expected) => {
  const parts = await renderRootComponent();
  expect(parts[partName]).toBe(expected);
});

it('stores a logged attack through expo-sqlite, with a 21-character id', async () => {
  await renderRootComponent();
  await pressControls('Log attack', 'Save');
  expect(await database.getAllAsync('SELECT id FROM attacks', [])).toEqual([
    { id: expect.stringMatching(/^[\w-]{21}$/) },
  ]);
});
