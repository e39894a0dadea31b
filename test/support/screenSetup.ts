import { format } from 'node:util';
import { NativeModules } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// jest-expo has no mocks for the Android modules that datetimepicker requires at import.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

/** Part of the message that React logs for each error that an error boundary catches. */
const CAUGHT_ERROR_TEXT = 'error boundary you provided';

let consoleMessages: string[];

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  consoleMessages = [];
  for (const level of ['log', 'warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...args: unknown[]) => {
      consoleMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  const unexpected = consoleMessages.filter((message) => !message.includes(CAUGHT_ERROR_TEXT));
  if (unexpected.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpected.join('\n')}`);
  }
});
