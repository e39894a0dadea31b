import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { runAndFlush } from '../../support/asyncUpdates';
import { launchApp } from '../../support/launchApp';
import { getChip, getNativeView, queryHeading } from '../../support/screenQueries';
import { pressControls } from '../../support/userActions';

describe('the system Back button', () => {
  const pressSystemBack = () => runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

  beforeEach(() => launchApp());

  it('closes an unchanged form', async () => {
    await pressControls('Log attack');
    await pressSystemBack();
    expect(queryHeading('Log')).toBeOnTheScreen();
  });

  it('asks before closing a changed form', async () => {
    await pressControls('Log attack', 'Neck');
    await pressSystemBack();
    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
    await pressControls('Discard');
    expect(queryHeading('Log')).toBeOnTheScreen();
  });

  it('closes the discard dialog without discarding', async () => {
    await pressControls('Log attack', 'Neck', 'Cancel');
    // While a Modal is open, Android sends Back to its onRequestClose instead of BackHandler.
    await runAndFlush(() => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
    expect(queryHeading('Discard changes?')).not.toBeOnTheScreen();
    expect(getChip('Neck')).toBeChecked();
  });
});

it('saves the rating selected in the Helped dropdown', async () => {
  const { readAttacks } = await launchApp();
  await pressControls('Log attack', 'More details', 'Ibuprofen');
  const dropdown = getNativeView('RNCAndroidDropdownPicker');
  await runAndFlush(() => fireEvent(dropdown, 'select', { nativeEvent: { position: 1 } }));
  await pressControls('Save');
  expect(await readAttacks()).toMatchObject([{ treatments: [{ helped: 'partly' }] }]);
});
