import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { App } from '../app/App';
import type { Parts } from '../src/contexts/PartsContext';
import { smallSettings } from '../src/services/smallSettings';
import { BrowserDateTimeEditor } from './browser/BrowserDateTimeEditor';
import { browserDevice } from './browser/browserDevice';
import { BrowserSlider } from './browser/BrowserSlider';
import { createPreviewJournal } from './journals/createPreviewJournal';

const parts: Parts = {
  journal: createPreviewJournal(new URLSearchParams(location.search).get('journal')),
  settings: smallSettings,
  device: browserDevice,
  Slider: BrowserSlider,
  DateTimeEditor: BrowserDateTimeEditor,
  // Every screen has the same address, so Back works and the history learns nothing.
  linking: {
    prefixes: [],
    getPathFromState: () => location.pathname + location.search,
    getStateFromPath: () => undefined,
  },
};

// On by default only on phones. Without it the keyboard reaches into the tabs that aren't showing.
enableScreens();

registerRootComponent(() => createElement(App, { parts }));
