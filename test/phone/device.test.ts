import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales, Weekday, type Calendar, type Locale } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, type View } from 'react-native';
import { phoneDevice } from '../../src/services/phoneDevice';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization');
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

describe('readClockSettings', () => {
  function mockLocalization(calendar: Partial<Calendar>, regionCode: string | null = null) {
    const unknown = { calendar: null, uses24hourClock: null, firstWeekday: null, timeZone: null };
    jest.mocked(getCalendars).mockReturnValue([{ ...unknown, ...calendar }]);
    jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale]);
  }

  it.each([true, false])('returns the 24-hour switch, %s, whatever the region', (isEnabled) => {
    mockLocalization({ uses24hourClock: isEnabled }, 'US');
    expect(phoneDevice.readClockSettings()).toMatchObject({ uses24Hour: isEnabled, region: 'US' });
  });

  it.each([
    ['SUNDAY', 0],
    ['MONDAY', 1],
    ['SATURDAY', 6],
  ] as const)('maps the first weekday %s to %i', (name, expected) => {
    mockLocalization({ firstWeekday: Weekday[name] });
    expect(phoneDevice.readClockSettings().firstWeekday).toBe(expected);
  });

  it('does not cache the time zone', () => {
    mockLocalization({ timeZone: 'Europe/Berlin' });
    phoneDevice.readClockSettings();
    mockLocalization({ timeZone: 'Asia/Tokyo' });
    expect(phoneDevice.readClockSettings().timeZone).toBe('Asia/Tokyo');
  });

  it('defaults to 24 hours and Sunday when the system reports neither', () => {
    mockLocalization({});
    expect(phoneDevice.readClockSettings()).toMatchObject({ uses24Hour: true, firstWeekday: 0 });
  });
});

describe('showTheme', () => {
  const BACKGROUND = '#0D0F1A';

  it.each([
    ['dark', 'dark'],
    ['light', 'light'],
    ['system', 'unspecified'],
  ] as const)('sets the native colour scheme for %s to %s', (scheme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    phoneDevice.showTheme(scheme, BACKGROUND);
    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });

  it('sets the root view background', () => {
    phoneDevice.showTheme('dark', BACKGROUND);
    expect(setBackgroundColorAsync).toHaveBeenCalledWith(BACKGROUND);
  });

  it('hides the splash screen', () => {
    phoneDevice.showTheme('dark', BACKGROUND);
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

it('focus moves the screen reader to the view', () => {
  const view = {} as View;
  phoneDevice.focus(view);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

it('reload restarts the JavaScript runtime', () => {
  phoneDevice.reload();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
