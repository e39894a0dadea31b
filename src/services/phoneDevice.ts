import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import type { Device, Haptic, Weekday } from '../types/device';

function playHaptic(kind: Haptic): Promise<void> {
  // Android's other haptic calls need the VIBRATE permission.
  if (Platform.OS === 'android') {
    const { Clock_Tick, Context_Click } = Haptics.AndroidHaptics;
    return Haptics.performAndroidHapticsAsync(kind === 'choice' ? Clock_Tick : Context_Click);
  }
  return kind === 'choice'
    ? Haptics.selectionAsync()
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export const phoneDevice: Device = {
  readClockSettings() {
    const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
    const [{ regionCode }] = getLocales();
    return {
      uses24Hour: uses24hourClock ?? true,
      // expo-localization counts Sunday as 1.
      firstWeekday: ((firstWeekday ?? 1) - 1) as Weekday,
      region: regionCode,
      timeZone,
    };
  },
  showTheme(scheme, background) {
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
    void setBackgroundColorAsync(background);
    SplashScreen.hide();
  },
  haptic: (kind) => void playHaptic(kind),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  reload: () => void reloadAppAsync(),
};
