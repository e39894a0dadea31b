import type { Attack, Instant, ItemRef, Month, PainLocation, Period } from '../types/journal';
import { groupBy, tally } from '../utils/collections';
import { mean, median, percent, sum, tenths } from '../utils/numbers';
import { dayOf, HOUR, isWithin, MINUTE, monthPeriod } from '../utils/time';
import { durationOf } from './attackTimes';
import { listDatedUses, type DatedUse } from './doses';

export interface TreatmentStats {
  uses: number;
  helpedYes: number;
  helpedPartly: number;
  /** Uses with any answer but Not sure. */
  rated: number;
  /** The local days that the uses fall on. */
  days: number;
}

export interface PeriodSummary {
  attackCount: number;
  totalHours: number;
  avgSeverity: number | null;
  /** Of the ended attacks, to the minute. */
  medianDuration: number | null;
  helpedShare: number | null;
  attacksWithTriggers: number;
  triggerCounts: Map<string, number>;
  /** By `pairKey`. */
  pairCounts: Map<string, number>;
  symptomCounts: Map<string, number>;
  locationCounts: Map<PainLocation, number>;
  treatmentStats: Map<string, TreatmentStats>;
  /** The name of every item id above. */
  names: Map<string, string>;
}

export interface MonthSummary extends PeriodSummary {
  month: Month;
}

export function pairKey(idA: string, idB: string): string {
  return idA < idB ? `${idA}|${idB}` : `${idB}|${idA}`;
}

export function idsOfPair(key: string): string[] {
  return key.split('|');
}

function pairsOf(triggers: readonly ItemRef[]): string[] {
  return triggers.flatMap((a, index) => triggers.slice(index + 1).map((b) => pairKey(a.id, b.id)));
}

function statsOf(uses: readonly DatedUse[]): TreatmentStats {
  const answers = tally(uses.map((use) => use.helped));
  return {
    uses: uses.length,
    helpedYes: answers.get('yes') ?? 0,
    helpedPartly: answers.get('partly') ?? 0,
    rated: uses.length - (answers.get('unknown') ?? 0),
    days: new Set(uses.map((use) => dayOf(use.datedAt))).size,
  };
}

/** The percentage of rated uses that helped, with Partly as half. */
export function helpedRate({ helpedYes, helpedPartly, rated }: TreatmentStats): number | null {
  return rated === 0 ? null : percent(helpedYes + helpedPartly / 2, rated);
}

/** Counts the attacks that start in the period, and ignores any others among those given. */
export function summarizePeriod(
  given: readonly Attack[],
  period: Period,
  now: Instant,
): PeriodSummary {
  const attacks = given.filter((attack) => isWithin(attack.startAt, period));
  const triggers = attacks.flatMap((attack) => attack.triggers);
  const symptoms = attacks.flatMap((attack) => attack.symptoms);
  const uses = listDatedUses(attacks);
  const usesByTreatment = [...groupBy(uses, (use) => use.treatmentId)];
  const treatments = usesByTreatment.map(([id, [{ name }]]) => ({ id, name }));
  const ended = attacks.filter((attack) => attack.endAt !== null);
  const middle = median(ended.map((attack) => durationOf(attack, now)));

  return {
    attackCount: attacks.length,
    totalHours: tenths(sum(attacks.map((attack) => durationOf(attack, now))), HOUR),
    avgSeverity: mean(attacks.map((attack) => attack.severity)),
    medianDuration: middle === null ? null : Math.round(middle / MINUTE) * MINUTE,
    helpedShare: helpedRate(statsOf(uses)),
    attacksWithTriggers: attacks.filter((attack) => attack.triggers.length > 0).length,
    triggerCounts: tally(triggers.map(({ id }) => id)),
    pairCounts: tally(attacks.flatMap((attack) => pairsOf(attack.triggers))),
    symptomCounts: tally(symptoms.map(({ id }) => id)),
    locationCounts: tally(attacks.flatMap((attack) => attack.locations)),
    treatmentStats: new Map(usesByTreatment.map(([id, itsUses]) => [id, statsOf(itsUses)])),
    names: new Map([...triggers, ...symptoms, ...treatments].map(({ id, name }) => [id, name])),
  };
}

export function summarizeMonth(
  attacks: readonly Attack[],
  month: Month,
  now: Instant,
): MonthSummary {
  return { month, ...summarizePeriod(attacks, monthPeriod(month), now) };
}
