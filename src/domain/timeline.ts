import { HELPED } from '../constants/labels';
import type { Attack, Instant } from '../types/journal';
import { joinPresent } from '../utils/format';

interface TimelineEvent {
  key: string;
  at: Instant | null;
  title: string;
  outcome?: string;
}

/** The start, the treatments and the end in order. A treatment with no time follows the start. */
export function timelineOf({ startAt, endAt, treatments }: Attack): TimelineEvent[] {
  const events: TimelineEvent[] = [
    { key: 'start', at: startAt, title: 'Started' },
    ...treatments.map(({ id, name, dose, takenAt, helped }) => ({
      key: id,
      at: takenAt,
      title: joinPresent([name, dose], ' '),
      outcome: HELPED[helped].outcome,
    })),
    ...(endAt === null ? [] : [{ key: 'end', at: endAt, title: 'Ended' }]),
  ];
  return events.sort((a, b) => (a.at ?? startAt) - (b.at ?? startAt));
}
