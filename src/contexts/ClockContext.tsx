import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { ClockSettings } from '../types/device';
import { createDateFormats, type DateFormats } from '../utils/dateFormats';
import { useParts } from './PartsContext';
import { useProvided } from './useProvided';

interface Clock extends ClockSettings {
  formats: DateFormats;
}

const ClockContext = createContext<Clock | null>(null);

/** The device's clock settings, read again each time the person comes back to the app. */
export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useParts();
  const [settings, setSettings] = useState(device.readClockSettings);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      const latest = device.readClockSettings();
      setSettings((current) => (shallow(current, latest) ? current : latest));
    });
    return () => subscription.remove();
  }, [device]);

  const clock = { ...settings, formats: createDateFormats(settings) };
  return <ClockContext value={clock}>{children}</ClockContext>;
}

export function useClock(): Clock {
  return useProvided(ClockContext);
}
