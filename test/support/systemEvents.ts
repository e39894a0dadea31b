import { AccessibilityInfo, AppState } from 'react-native';
import { runAndFlush } from './asyncUpdates';

/** Calls the `eventName` listeners that are still subscribed through a mocked React Native API. */
function emitEvent(addEventListener: unknown, eventName: string, payload: unknown) {
  const { calls, results } = (addEventListener as jest.Mock).mock;
  const isSubscribed = (index: number) => results[index]?.value.remove.mock.calls.length === 0;
  const listeners = calls
    .filter(([name], index) => name === eventName && isSubscribed(index))
    .map(([, listener]) => listener);
  return runAndFlush(() => listeners.forEach((listener) => listener(payload)));
}

export function emitReduceMotionChange(isEnabled: boolean): Promise<void> {
  return emitEvent(AccessibilityInfo.addEventListener, 'reduceMotionChanged', isEnabled);
}

/** Sends the app to the background, runs `action` and returns to the foreground. */
export async function runInBackground(action: () => unknown): Promise<void> {
  await emitEvent(AppState.addEventListener, 'change', 'background');
  action();
  await emitEvent(AppState.addEventListener, 'change', 'active');
}

export function advanceTime(durationMs: number): Promise<void> {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the system time without running timers, which a phone suspends in the background. */
export function advanceTimeInBackground(durationMs: number): Promise<void> {
  return runInBackground(() => jest.setSystemTime(Date.now() + durationMs));
}
