import { keepPreviousData } from '@tanstack/react-query';
import { reportMonth, type MonthReport } from '../domain/monthReport';
import { reportVisit, visitPeriod, type VisitRange, type VisitReport } from '../domain/visitReport';
import { useBrowsing } from '../state/browsing';
import type { Month } from '../types/journal';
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

export function useVisitReport(range: VisitRange): VisitReport | undefined {
  const now = useNow();
  const period = visitPeriod(range, now);

  return useRead(
    ['visit', period],
    async (store) => ({
      range,
      attacks: await store.listAttacksTouching(period),
      firstStartAt: await store.getFirstStart(),
    }),
    { select: (records) => reportVisit(records, now), placeholderData: keepPreviousData },
  );
}
