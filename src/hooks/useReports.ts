import { keepPreviousData } from '@tanstack/react-query';
import type { JournalReads } from '../data/JournalStore';
import { reportMonth, type MonthReport } from '../domain/monthReport';
import {
  reportVisit,
  visitPeriod,
  type VisitRange,
  type VisitRecords,
  type VisitReport,
} from '../domain/visitReport';
import { useBrowsing } from '../state/browsing';
import type { Instant, Month } from '../types/journal';
import { monthOf, monthPeriod } from '../utils/time';
import { useNow, useToday } from './useNow';
import { useRead } from './useRead';

/** Never later than the current month. */
export function useSelectedMonth(): Month {
  const current = monthOf(useToday());
  const selected = useBrowsing((state) => state.month);
  return selected !== null && selected < current ? selected : current;
}

// Counting in `select` lets react-query keep each unchanged part of a report, so that a minute's
// tick redraws the hours and nothing else.
export function useMonthReport(): MonthReport | undefined {
  const now = useNow();
  const month = useSelectedMonth();

  return useRead(
    ['month', month],
    async (store) => ({ month, attacks: await store.listAttacksTouching(monthPeriod(month)) }),
    {
      select: (read) => reportMonth(read.attacks, read.month, now),
      placeholderData: keepPreviousData,
    },
  );
}

async function readVisitRecords(
  store: JournalReads,
  range: VisitRange,
  now: Instant,
): Promise<VisitRecords> {
  const [attacks, firstStartAt] = await Promise.all([
    store.listAttacksTouching(visitPeriod(range, now)),
    store.getFirstStart(),
  ]);
  return { range, attacks, firstStartAt };
}

export function useVisitReport(range: VisitRange): VisitReport | undefined {
  const now = useNow();
  const report = useRead(
    ['visit', range, monthOf(now)],
    (store) => readVisitRecords(store, range, now),
    {
      select: (records) => reportVisit(records, now),
      placeholderData: keepPreviousData,
    },
  );
  // Prefetches the slowest range once the first report has loaded.
  useRead(['visit', 12, monthOf(now)], (store) => readVisitRecords(store, 12, now), {
    enabled: report !== undefined,
    throwOnError: false,
  });
  return report;
}
