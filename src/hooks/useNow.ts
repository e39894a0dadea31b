import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Instant } from '../types/journal';
import { dayOf, floorToMinute, MINUTE } from '../utils/time';

function subscribe(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    onTick();
  }
  tick();
  // Timers stop in the background.
  const subscription = AppState.addEventListener('change', tick);

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The time, kept current. The caller renders again only when the rounded value changes. */
export function useNow(round: (at: Instant) => Instant = floorToMinute): Instant {
  return useSyncExternalStore(subscribe, () => round(Date.now()));
}

export function useToday(): Instant {
  return useNow(dayOf);
}
