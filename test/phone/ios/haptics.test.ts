import * as Haptics from 'expo-haptics';
import { phoneDevice } from '../../../src/services/phoneDevice';

jest.mock('expo-haptics');

it('plays selection feedback for a choice', () => {
  phoneDevice.haptic('choice');
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

it('plays a light impact for a save', () => {
  phoneDevice.haptic('save');
  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Light);
});
