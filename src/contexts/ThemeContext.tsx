import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { THEMES, type Appearance, type Theme } from '../constants/themes';
import { createAppearanceStore } from '../state/appearance';
import { useParts } from './PartsContext';
import { useProvided } from './useProvided';

interface AppearanceChoice {
  appearance: Appearance;
  choose: (appearance: Appearance) => void;
  toggleDim: () => void;
}

const ThemeContext = createContext<Theme>(THEMES.dark);
const AppearanceContext = createContext<AppearanceChoice | null>(null);

/** Draws nothing until the stored choice is known, so that no brighter frame comes first. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { settings, device } = useParts();
  const [store] = useState(() => createAppearanceStore(settings));
  const { isLoaded, isDim, usual, choose } = useStore(store);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  const appearance = isDim ? 'dim' : usual;
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  const nativeScheme = appearance === 'system' ? 'system' : theme.scheme;

  useEffect(() => {
    if (isLoaded) device.showTheme(nativeScheme, theme.colors.page);
  }, [device, isLoaded, nativeScheme, theme]);

  if (!isLoaded) return null;
  return (
    <AppearanceContext
      value={{ appearance, choose, toggleDim: () => choose(isDim ? usual : 'dim') }}
    >
      <ThemeContext value={theme}>{children}</ThemeContext>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useAppearance(): AppearanceChoice {
  return useProvided(AppearanceContext);
}

/** Makes a hook for styles that follow the theme. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  const sheetFor = (theme: Theme): Styles => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
