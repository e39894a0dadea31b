import { act } from '@testing-library/react-native';

/** react-query notifies on a timer: a write, its refetch and a dependent read take a tick each. */
const FLUSH_TICK_COUNT = 4;

/** Runs the pending promises, zero-delay timers and the renders that they cause. */
export async function flushUpdates(): Promise<void> {
  for (let tick = 0; tick < FLUSH_TICK_COUNT; tick++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await flushUpdates();
}

type AsyncMethod = (...args: never[]) => Promise<unknown>;

/** Replaces `target[methodName]` with a mock whose calls stay pending until `resume` is called. */
export function deferCalls<Name extends string>(
  target: Record<NoInfer<Name>, AsyncMethod>,
  methodName: Name,
) {
  const originalMethod = target[methodName];
  let resolveResumed: () => void;
  const resumed = new Promise<void>((resolve) => {
    resolveResumed = resolve;
  });
  target[methodName] = jest.fn(async (...args: never[]) => {
    await resumed;
    return originalMethod(...args);
  });
  return { resume: () => runAndFlush(resolveResumed) };
}
