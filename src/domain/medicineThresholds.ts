import type { TreatmentType } from '../types/journal';
import type { CalendarDay } from './dayCounts';

/** The days a month at which ICHD-3 (section 8.2) speaks of medication overuse. */
const THRESHOLDS: readonly { type: TreatmentType; medicines: string; threshold: number }[] = [
  { type: 'triptan', medicines: 'Triptans', threshold: 10 },
  { type: 'ergot', medicines: 'Ergots', threshold: 10 },
  { type: 'opioid', medicines: 'Opioids', threshold: 10 },
  { type: 'combination_painkiller', medicines: 'Combination painkillers', threshold: 10 },
  { type: 'simple_painkiller', medicines: 'Simple painkillers', threshold: 15 },
];

const MIXED = { medicines: 'Headache medicines of more than one type', threshold: 10 };

export interface ReachedThreshold {
  /** What was taken, as the subject of a sentence. */
  medicines: string;
  threshold: number;
  days: number;
}

function countDaysWithTypes(
  month: readonly CalendarDay[],
  types: readonly TreatmentType[],
): number {
  return month.filter(({ medicines }) => medicines.some((type) => types.includes(type))).length;
}

export function findReachedThresholds(month: readonly CalendarDay[]): ReachedThreshold[] {
  const reached: ReachedThreshold[] = [];
  const usedTypes: TreatmentType[] = [];
  for (const { type, medicines, threshold } of THRESHOLDS) {
    const days = countDaysWithTypes(month, [type]);
    if (days > 0) usedTypes.push(type);
    if (days >= threshold) reached.push({ medicines, threshold, days });
  }

  const mixedDayCount = countDaysWithTypes(month, usedTypes);
  const isAlreadyReported = reached.some(({ days }) => days === mixedDayCount);
  if (usedTypes.length > 1 && mixedDayCount >= MIXED.threshold && !isAlreadyReported) {
    reached.push({ ...MIXED, days: mixedDayCount });
  }
  return reached;
}
