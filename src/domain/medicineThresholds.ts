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

export function reachedThresholds(month: readonly CalendarDay[]): ReachedThreshold[] {
  const daysWith = (types: readonly TreatmentType[]): number =>
    month.filter(({ medicines }) => medicines.some((type) => types.includes(type))).length;

  const used = THRESHOLDS.filter(({ type }) => daysWith([type]) > 0);
  const counts = used.map(({ type, ...limit }) => ({ ...limit, days: daysWith([type]) }));
  if (used.length > 1) counts.push({ ...MIXED, days: daysWith(used.map(({ type }) => type)) });

  return counts.filter(({ days, threshold }) => days >= threshold);
}
