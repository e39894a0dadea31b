import { View } from 'react-native';
import type { DateTimeEditorProps, SliderProps } from '../../src/contexts/PartsContext';
import type { Journal } from '../../src/data/journal';
import type { JournalStore } from '../../src/data/JournalStore';
import type { ClockSettings, SmallSettings } from '../../src/types/device';

export function createFakeJournal(store: JournalStore) {
  return {
    open: jest.fn(async () => store),
    discard: jest.fn(() => store.deleteAll()),
  } satisfies Journal;
}

/** Creates a `Device` of mocks. Mutate its `clock` to simulate a change in the system settings. */
export function createFakeDevice(overrides: Partial<ClockSettings> = {}) {
  const clock: ClockSettings = {
    uses24Hour: true,
    firstWeekday: 1,
    region: 'GB',
    timeZone: 'Europe/London',
    ...overrides,
  };
  return {
    clock,
    readClockSettings: () => ({ ...clock }),
    showTheme: jest.fn(),
    haptic: jest.fn(),
    focus: jest.fn(),
    reload: jest.fn(),
  };
}

export function createFakeSettings(): SmallSettings {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function FakeSlider({ label, ...props }: SliderProps) {
  return (
    <View accessible role="slider" aria-label={label} aria-valuenow={props.value} {...props} />
  );
}

export function FakeDateTimeEditor({ label, ...props }: DateTimeEditorProps) {
  return <View aria-label={`${label} editor`} {...props} />;
}
