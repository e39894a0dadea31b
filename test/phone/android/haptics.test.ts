import * as Haptics from 'expo-haptics';
import { phoneDevice } from '../../../src/services/phoneDevice';

jest.mock('expo-haptics');

describe.each([
  ['choice', Haptics.AndroidHaptics.Clock_Tick],
  ['save', Haptics.AndroidHaptics.Context_Click],
] as const)('the %s haptic', (kind, expectedType) => {
  it(`uses ${expectedType}, which every supported API level has`, () => {
    phoneDevice.haptic(kind);
    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(expectedType);
  });

  it('makes no call that needs the VIBRATE permission', () => {
    phoneDevice.haptic(kind);
    expect(Haptics.selectionAsync).not.toHaveBeenCalled();
    expect(Haptics.impactAsync).not.toHaveBeenCalled();
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });
});
