import type {
  Attack,
  AttackTimes,
  AttackTreatment,
  Instant,
  Period,
  TreatmentDraft,
} from '../types/journal';
import { groupBy, tally } from '../utils/collections';
import { DAY, isWithin } from '../utils/time';

export interface DatedUse extends AttackTreatment {
  datedAt: Instant;
}

/** All that was taken of one treatment during an attack. */
export interface TreatmentTotal {
  treatmentId: string;
  name: string;
  /** Null unless every use had this dose, since "50 mg ×2" would misstate 50 mg and 100 mg. */
  dose: string | null;
  count: number;
  /** Null if no use has a time. */
  lastTakenAt: Instant | null;
}

/** Returns `use.takenAt`, or `attack.startAt` if the use has no time. */
export function getUseInstant(use: Pick<TreatmentDraft, 'takenAt'>, attack: AttackTimes): Instant {
  return use.takenAt ?? attack.startAt;
}

export function listDatedUses(attacks: readonly Attack[]): DatedUse[] {
  return listUsesInPeriod(attacks, { from: -Infinity, to: Infinity });
}

/** Returns the treatment uses of `attacks` that are dated within `period`. */
export function listUsesInPeriod(attacks: readonly Attack[], period: Period): DatedUse[] {
  const uses: DatedUse[] = [];
  for (const attack of attacks) {
    for (const use of attack.treatments) {
      const datedAt = getUseInstant(use, attack);
      if (isWithin(datedAt, period)) uses.push({ ...use, datedAt });
    }
  }
  return uses;
}

/** Uses in the 24 hours up to `now`, by treatment id. */
export function countRecentUses(attacks: readonly Attack[], now: Instant): Map<string, number> {
  const recent = listDatedUses(attacks).filter(
    ({ datedAt }) => datedAt > now - DAY && datedAt <= now,
  );
  return tally(recent.map((use) => use.treatmentId));
}

/**
 * Counts, by treatment id, the uses that `countRecentUses` omits but that could be recent: they have
 * no `takenAt`, and their attack started over 24 hours before `now` and ran into those 24 hours.
 */
export function countUntimedUses(attacks: readonly Attack[], now: Instant): Map<string, number> {
  const windowStart = now - DAY;
  const untimedUses = attacks
    .filter(({ startAt, endAt }) => startAt <= windowStart && (endAt ?? now) > windowStart)
    .flatMap((attack) => attack.treatments)
    .filter((use) => use.takenAt === null);
  return tally(untimedUses.map((use) => use.treatmentId));
}

export function totalTreatments(attack: Attack): TreatmentTotal[] {
  return Array.from(groupBy(attack.treatments, (use) => use.treatmentId).values(), (uses) => {
    const [{ treatmentId, name, dose }] = uses;
    const times = uses.flatMap((use) => use.takenAt ?? []);
    return {
      treatmentId,
      name,
      dose: uses.every((use) => use.dose === dose) ? dose : null,
      count: uses.length,
      lastTakenAt: times.length > 0 ? Math.max(...times) : null,
    };
  });
}
