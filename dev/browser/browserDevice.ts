import type { Device, Weekday } from '../../src/types/device';

/** Reads from the browser's language what a phone has switches for. */
export const browserDevice: Device = {
  readClockSettings() {
    const locale = new Intl.Locale(navigator.language).maximize();
    const { hour12, timeZone } = new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      uses24Hour: !hour12,
      // Intl counts Sunday as 7.
      firstWeekday: (locale.getWeekInfo().firstDay % 7) as Weekday,
      region: locale.region ?? null,
      timeZone,
    };
  },
  showTheme(scheme, background) {
    Object.assign(document.documentElement.style, {
      colorScheme: scheme === 'system' ? 'light dark' : scheme,
      background,
    });
  },
  haptic: () => undefined,
  focus: (view) => view.focus(),
  reload: () => location.reload(),
};
