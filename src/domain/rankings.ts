import { LOCATIONS } from '../constants/labels';
import type { ItemRef } from '../types/journal';
import { percent } from '../utils/numbers';
import { compareNames } from './names';
import { helpedRate, idsOfPair, pairKey, type PeriodSummary, type TreatmentStats } from './summary';

const TOP_PAIRS = 10;
const MAPPED_TRIGGERS = 8;

export interface RankedItem extends ItemRef {
  count: number;
  /** Of the period's attacks. */
  percent: number;
}

export interface RankedPair {
  key: string;
  /** In name order. */
  names: string[];
  count: number;
}

export interface RankedTreatment extends ItemRef, TreatmentStats {
  helpedRate: number | null;
}

export interface TriggerMapRow extends ItemRef {
  /** Attacks shared with the trigger of each row; null against itself. */
  counts: (number | null)[];
}

export interface Rankings {
  triggers: RankedItem[];
  pairs: RankedPair[];
  triggerMap: TriggerMapRow[];
  symptoms: RankedItem[];
  locations: RankedItem[];
  treatments: RankedTreatment[];
}

function rankItems<Id extends string>(
  counts: Map<Id, number>,
  nameOf: (id: Id) => string,
  attackCount: number,
): RankedItem[] {
  return [...counts]
    .map(([id, count]) => ({ id, name: nameOf(id), count, percent: percent(count, attackCount) }))
    .sort((a, b) => b.count - a.count || compareNames(a.name, b.name));
}

function rankPairs(counts: Map<string, number>, triggers: readonly ItemRef[]): RankedPair[] {
  // A year holds thousands of pairs, so names are collated once and pairs compare their places.
  const byName = [...triggers].sort((a, b) => compareNames(a.name, b.name));
  const placeOf = new Map(byName.map(({ id }, place) => [id, place]));

  return [...counts]
    .map(([key, count]) => {
      const places = idsOfPair(key).flatMap((id) => placeOf.get(id) ?? []);
      return { key, count, first: Math.min(...places), second: Math.max(...places) };
    })
    .sort((a, b) => b.count - a.count || a.first - b.first || a.second - b.second)
    .slice(0, TOP_PAIRS)
    .map(({ key, count, first, second }) => ({
      key,
      count,
      names: [first, second].flatMap((place) => byName[place]?.name ?? []),
    }));
}

function mapTriggers(counts: Map<string, number>, ranked: readonly ItemRef[]): TriggerMapRow[] {
  const top = ranked.slice(0, MAPPED_TRIGGERS);
  return top.map(({ id, name }) => ({
    id,
    name,
    counts: top.map((other) => (other.id === id ? null : (counts.get(pairKey(id, other.id)) ?? 0))),
  }));
}

/** A summary's counts as named lists, ordered by count and then by name. */
export function rank(summary: PeriodSummary): Rankings {
  const { attackCount, pairCounts } = summary;
  const nameOf = (id: string): string => summary.names.get(id) ?? id;
  const triggers = rankItems(summary.triggerCounts, nameOf, attackCount);

  return {
    triggers,
    pairs: rankPairs(pairCounts, triggers),
    triggerMap: mapTriggers(pairCounts, triggers),
    symptoms: rankItems(summary.symptomCounts, nameOf, attackCount),
    locations: rankItems(summary.locationCounts, (id) => LOCATIONS[id].label, attackCount),
    treatments: [...summary.treatmentStats]
      .map(([id, stats]) => ({ id, name: nameOf(id), ...stats, helpedRate: helpedRate(stats) }))
      .sort((a, b) => b.uses - a.uses || compareNames(a.name, b.name)),
  };
}
