import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Appearance } from '../constants/themes';
import type { SmallSettings } from '../types/device';

interface AppearanceState {
  isLoaded: boolean;
  /** Dim lies over the usual theme, so switching it off brings that one back. */
  isDim: boolean;
  usual: Exclude<Appearance, 'dim'>;
  choose: (appearance: Appearance) => void;
}

const USUAL_APPEARANCES = ['dark', 'light', 'system'] as const;

/** Ignores stored values that this version does not define, such as a later version's theme. */
function mergeStoredState(storedState: unknown, defaultState: AppearanceState): AppearanceState {
  const { isDim, usual } = (storedState ?? {}) as Record<string, unknown>;
  return {
    ...defaultState,
    isDim: isDim === true,
    usual: USUAL_APPEARANCES.find((appearance) => appearance === usual) ?? defaultState.usual,
  };
}

export function createAppearanceStore(settings: SmallSettings): StoreApi<AppearanceState> {
  const store: StoreApi<AppearanceState> = createStore<AppearanceState>()(
    persist(
      (set) => ({
        isLoaded: false,
        isDim: false,
        usual: 'dark',
        choose: (appearance) =>
          set(appearance === 'dim' ? { isDim: true } : { isDim: false, usual: appearance }),
      }),
      {
        name: 'appearance',
        storage: createJSONStorage(() => settings),
        partialize: ({ isDim, usual }) => ({ isDim, usual }),
        merge: mergeStoredState,
        // Called after a failed read too, which leaves the default.
        onRehydrateStorage: () => () => store.setState({ isLoaded: true }),
      },
    ),
  );
  return store;
}
