import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './app/App';
import { AndroidDateTimeEditor } from './src/components/native/AndroidDateTimeEditor';
import { IosDateTimeEditor } from './src/components/native/IosDateTimeEditor';
import { PhoneSlider } from './src/components/native/PhoneSlider';
import type { Parts } from './src/contexts/PartsContext';
import { createJournal } from './src/data/journal';
import { journalFile } from './src/services/journalFile';
import { phoneDevice } from './src/services/phoneDevice';
import { smallSettings } from './src/services/smallSettings';
import { storeSources } from './src/services/storeSources';

const parts: Parts = {
  journal: createJournal(journalFile(), storeSources),
  settings: smallSettings,
  device: phoneDevice,
  Slider: PhoneSlider,
  DateTimeEditor: Platform.OS === 'android' ? AndroidDateTimeEditor : IosDateTimeEditor,
};

// The dark splash stays up until the theme is known.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { parts }));
