import { keepPreviousData } from '@tanstack/react-query';
import { countRecentUses, countUntimedUses } from '../domain/doses';
import type { Attack, Period } from '../types/journal';
import { DAY, dayOf } from '../utils/time';
import { useNow } from './useNow';
import { useRead, type ReadErrorOptions } from './useRead';

export function useAttack(id: string): Attack | null | undefined {
  return useRead(['attack', id], (store) => store.getAttack(id));
}

export function useOngoing(options?: ReadErrorOptions): Attack | null | undefined {
  return useRead(['ongoing'], (store) => store.getOngoing(), options);
}

export function useJustEnded(): Attack | null | undefined {
  return useRead(['justEnded'], (store) => store.getJustEnded());
}

/** The attacks of the whole days that a period touches, so that a moving minute reads nothing. */
export function useAttacksAround(
  { from, to }: Period,
  options?: ReadErrorOptions,
): Attack[] | undefined {
  const days = { from: dayOf(from), to: dayOf(to, 1) };
  return useRead(['around', days], (store) => store.listAttacksTouching(days), {
    ...options,
    placeholderData: keepPreviousData,
  });
}

/** Both maps are keyed by treatment id. */
interface RecentUseCounts {
  recentCounts: Map<string, number>;
  untimedCounts: Map<string, number>;
}

/** Returns the use counts of the past 24 hours, across attacks. */
export function useRecentUses(): RecentUseCounts | undefined {
  const now = useNow();
  const attacks = useAttacksAround({ from: now - DAY, to: now });
  return (
    attacks && {
      recentCounts: countRecentUses(attacks, now),
      untimedCounts: countUntimedUses(attacks, now),
    }
  );
}
