import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Backdrop } from '../../src/components/common/Backdrop';
import { runAndFlush } from '../support/asyncUpdates';
import { buildOngoingDraft, launchApp } from '../support/launchApp';
import { getField, queryDialogs } from '../support/screenQueries';
import { enterText, pressControls, PRESS_EVENT } from '../support/userActions';

function pressBackdrop() {
  const view = screen.UNSAFE_getByType(Backdrop).findByType(View);
  return runAndFlush(() => fireEvent(view, 'responderRelease', PRESS_EVENT));
}

describe('a tap outside a sheet', () => {
  beforeEach(async () => {
    await launchApp({ attacks: [buildOngoingDraft()] });
    await pressControls('Add treatment');
  });

  it('closes the sheet', async () => {
    await pressBackdrop();
    expect(queryDialogs()).toHaveLength(0);
  });

  it('keeps the typed text while the keyboard is visible', async () => {
    await enterText('Add treatment', 'Aspirin');
    jest.spyOn(KeyboardController, 'isVisible').mockReturnValueOnce(true);
    await pressBackdrop();
    expect(getField('Add treatment')).toHaveDisplayValue('Aspirin');
  });
});
