import type { Attack, AttackDraft, AttackTimes } from '../../src/types/journal';
import { buildAttack, parseInstant } from '../support/builders';

/** Parses `start` and `end` with `parseInstant`. A null `end` means ongoing. */
export function parseTimes(start: string, end: string | null): AttackTimes {
  return { startAt: parseInstant(start), endAt: end === null ? null : parseInstant(end) };
}

/** Builds a two-hour attack that starts at `start`. `fields` overrides the defaults. */
export function buildAttackAt(start: string, fields: Partial<AttackDraft> = {}): Attack {
  return buildAttack({ startAt: parseInstant(start), ...fields });
}

export function buildAttacks(count: number, fields: Partial<AttackDraft> = {}): Attack[] {
  return Array.from({ length: count }, () => buildAttack(fields));
}
