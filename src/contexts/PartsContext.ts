import { createContext, type ComponentType } from 'react';
import type { Journal } from '../data/journal';
import type { Device, SmallSettings } from '../types/device';
import type { Instant } from '../types/journal';
import { useProvided } from './useProvided';

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  color: string;
  onChange: (value: number) => void;
}

export interface DateTimeEditorProps {
  label: string;
  value: Instant;
  onChange: (value: Instant) => void;
  onDone: () => void;
  /** The field goes back to what it held before the editor opened. */
  onCancel: () => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Parts {
  journal: Journal;
  settings: SmallSettings;
  device: Device;
  Slider: ComponentType<SliderProps>;
  DateTimeEditor: ComponentType<DateTimeEditorProps>;
  /** Ties the screens to a browser's history. A phone has no addresses. */
  linking?: {
    prefixes: string[];
    getPathFromState: () => string;
    getStateFromPath: () => undefined;
  };
}

export const PartsContext = createContext<Parts | null>(null);

export function useParts(): Parts {
  return useProvided(PartsContext);
}
