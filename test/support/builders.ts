import type { StoreSources } from '../../src/data/JournalStore';
import { guessTreatmentType } from '../../src/domain/treatmentTypes';
import type { Attack, AttackDraft, Instant, TreatmentDraft } from '../../src/types/journal';
import { HOUR } from '../../src/utils/time';

/** `2026-03-10 08:00` is local time; `2026-03-10 08:00Z` and `…+02:00` are not. */
export function at(text: string): Instant {
  const instant = new Date(text.replace(' ', 'T')).getTime();
  if (Number.isNaN(instant) || !text.includes(':')) throw new Error(`Not a time: ${text}`);
  return instant;
}

/** A clock that stands still until it is moved. */
export function createClock(start = at('2026-03-15 12:00')) {
  let time = start;
  return {
    now: () => time,
    set: (instant: Instant) => void (time = instant),
    advance: (duration: number) => void (time += duration),
  };
}

/** Ids of 21 characters that are the same on every run, but as unordered as random ones. */
export function createIds(): () => string {
  let count = 0;
  return () => {
    count += 1;
    return (Math.imul(count, 0x9e3779b1) >>> 0).toString(36).padEnd(21, '_');
  };
}

export function createSources(clock: Pick<StoreSources, 'now'> = createClock()): StoreSources {
  return { now: () => clock.now(), newId: createIds() };
}

/** An ended attack of two hours, unless the fields say otherwise. */
export function aDraft(fields: Partial<AttackDraft> = {}): AttackDraft {
  const { startAt = at('2026-03-10 08:00') } = fields;
  return {
    startAt,
    endAt: startAt + 2 * HOUR,
    severity: 5,
    locations: [],
    triggers: [],
    symptoms: [],
    treatments: [],
    notes: '',
    ...fields,
  };
}

export function aUse(name: string, fields: Partial<TreatmentDraft> = {}): TreatmentDraft {
  return { name, dose: null, takenAt: null, helped: 'unknown', ...fields };
}

const nextId = createIds();

/** `aDraft` as a store would give it back, with each item's name as its id. */
export function anAttack(fields: Partial<AttackDraft> = {}): Attack {
  const { id = nextId(), ...draft } = aDraft(fields);
  return {
    ...draft,
    id,
    triggers: draft.triggers.map((name) => ({ id: name, name })),
    symptoms: draft.symptoms.map((name) => ({ id: name, name })),
    treatments: draft.treatments.map((use) => ({
      ...use,
      id: nextId(),
      attackId: id,
      treatmentId: use.name,
      type: guessTreatmentType(use.name),
    })),
    createdAt: draft.startAt,
    updatedAt: draft.startAt,
  };
}
