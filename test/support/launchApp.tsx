import { render } from '@testing-library/react-native';
import { App } from '../../app/App';
import type { Parts } from '../../src/contexts/PartsContext';
import { resetBrowsing } from '../../src/state/browsing';
import { hideToast } from '../../src/state/toast';
import type { ClockSettings } from '../../src/types/device';
import type { AttackDraft, Instant } from '../../src/types/journal';
import { HOUR } from '../../src/utils/time';
import { flushUpdates } from './asyncUpdates';
import { buildDraft, createSources, parseInstant } from './builders';
import {
  createFakeDevice,
  createFakeJournal,
  createFakeSettings,
  FakeDateTimeEditor,
  FakeSlider,
} from './fakeParts';
import { createMemoryStore } from './memoryStore';

/** The default system time of a test, a Sunday. */
export const NOW = parseInstant('2026-03-15 12:00');

/** Builds the draft of an ongoing attack that started two hours before `NOW`. */
export function buildOngoingDraft(fields: Partial<AttackDraft> = {}): AttackDraft {
  return buildDraft({ startAt: NOW - 2 * HOUR, endAt: null, ...fields });
}

interface TestAppOptions extends Partial<Pick<Parts, 'Slider' | 'DateTimeEditor'>> {
  now?: Instant;
  attacks?: AttackDraft[];
  clock?: Partial<ClockSettings>;
}

export type TestApp = Awaited<ReturnType<typeof prepareApp>>;

/** Creates the fake parts and seeds the store with `attacks`. Nothing renders until `launch`. */
export async function prepareApp({
  now = NOW,
  attacks = [],
  clock,
  Slider = FakeSlider,
  DateTimeEditor = FakeDateTimeEditor,
}: TestAppOptions = {}) {
  jest.setSystemTime(now);
  const store = createMemoryStore(createSources({ now: () => Date.now() }));
  for (const draft of attacks) await store.saveAttack(draft);

  const journal = createFakeJournal(store);
  const device = createFakeDevice(clock);
  const settings = createFakeSettings();

  return {
    store,
    journal,
    device,
    settings,
    /** Returns the stored attacks, newest first. */
    readAttacks: () => store.pageAttacks({ offset: 0, limit: 100 }),
    async launch() {
      // Module-level state outlives a test; a real launch starts without it.
      resetBrowsing();
      hideToast();
      render(<App parts={{ journal, device, settings, Slider, DateTimeEditor }} />);
      await flushUpdates();
    },
  };
}

export async function launchApp(options?: TestAppOptions): Promise<TestApp> {
  const app = await prepareApp(options);
  await app.launch();
  return app;
}
