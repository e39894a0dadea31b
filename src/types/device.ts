import type { View } from 'react-native';

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface ClockSettings {
  uses24Hour: boolean;
  firstWeekday: Weekday;
  region: string | null;
  timeZone: string | null;
}

export type Haptic = 'choice' | 'save';

export interface Device {
  readClockSettings: () => ClockSettings;
  /** Matches the system's dialogs and the window to the app, and lifts the splash screen. */
  showTheme: (scheme: 'dark' | 'light' | 'system', background: string) => void;
  haptic: (kind: Haptic) => void;
  /** Moves the screen reader's or the keyboard's focus. */
  focus: (view: View) => void;
  reload: () => void;
}

/** Storage for choices about the app itself. Nothing from the journal goes here. */
export interface SmallSettings {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
