import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { THEMES } from '../../src/constants/themes';
import { deferCalls } from '../support/asyncUpdates';
import { launchApp, prepareApp } from '../support/launchApp';
import { getField, queryHeading } from '../support/screenQueries';
import { enterText, pressControls } from '../support/userActions';

const { dark, dim, light } = THEMES;

describe('at launch', () => {
  async function relaunchInDimWithPendingSettings() {
    const { device, settings, launch } = await launchApp();
    await pressControls('Dim screen');
    screen.unmount();
    device.showTheme.mockClear();
    const settingsRead = deferCalls(settings, 'getItem');
    await launch();
    return { device, settingsRead };
  }

  it('renders nothing and keeps the splash screen until the stored theme is read', async () => {
    const { device } = await relaunchInDimWithPendingSettings();
    expect(screen.toJSON()).toBeNull();
    expect(device.showTheme).not.toHaveBeenCalled();
  });

  it('applies the stored theme without applying the default first', async () => {
    const { device, settingsRead } = await relaunchInDimWithPendingSettings();
    await settingsRead.resume();
    expect(queryHeading('Log')).toHaveStyle({ color: dim.colors.text });
    expect(device.showTheme.mock.calls).toEqual([['dark', dim.colors.page]]);
  });

  it.each([
    ['absent', async () => null],
    ['unreadable', () => Promise.reject(new Error('Storage is unavailable'))],
    ['truncated JSON', async () => '{"state":'],
    ['an unknown theme', async () => '{"state":{"usual":"sepia"},"version":0}'],
  ])('falls back to Dark when the stored value is %s', async (_, getItem) => {
    const { device, settings, launch } = await prepareApp();
    settings.getItem = getItem;
    await launch();
    expect(queryHeading('Log')).toHaveStyle({ color: dark.colors.text });
    expect(device.showTheme.mock.calls).toEqual([['dark', dark.colors.page]]);
  });
});

describe.each([
  ['Light', light],
  ['Dim', dim],
])('selecting %s', (name, theme) => {
  it('updates the native theme', async () => {
    const { device } = await launchApp();
    await pressControls('Settings', name);
    expect(device.showTheme).toHaveBeenLastCalledWith(theme.scheme, theme.colors.page);
  });

  it(`makes the keyboard ${theme.scheme}`, async () => {
    await launchApp();
    await pressControls('Settings', name, 'Log', 'Search');
    expect(getField('Search')).toHaveProp('keyboardAppearance', theme.scheme);
  });
});

it.each(['dark', 'light'] as const)('follows a %s system scheme under System', async (scheme) => {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
  const { device } = await launchApp();
  await pressControls('Settings', 'System');
  expect(queryHeading('Settings')).toHaveStyle({ color: THEMES[scheme].colors.text });
  expect(device.showTheme).toHaveBeenLastCalledWith('system', THEMES[scheme].colors.page);
});

it('restores the previous theme when Dim is switched off after a restart', async () => {
  const { launch } = await launchApp();
  await pressControls('Settings', 'Light', 'Log', 'Dim screen');
  screen.unmount();
  await launch();

  await pressControls('Dim screen');
  expect(queryHeading('Log')).toHaveStyle({ color: light.colors.text });
});

it('writes only the appearance to the settings storage', async () => {
  const { settings, launch } = await prepareApp();
  const setItem = jest.spyOn(settings, 'setItem');
  await launch();
  await pressControls('Log attack', 'Stress', 'More details');
  await enterText('Notes', 'Private');
  await pressControls('Save', 'End now', 'Search');
  await enterText('Search', 'Private');
  await pressControls('Dim screen');

  expect(setItem).toHaveBeenCalled();
  for (const [key, value] of setItem.mock.calls) {
    expect(key).toBe('appearance');
    expect(JSON.parse(value).state).toEqual({ isDim: expect.any(Boolean), usual: 'dark' });
  }
});
