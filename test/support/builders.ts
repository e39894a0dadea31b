import type { StoreSources } from '../../src/data/JournalStore';
import { guessTreatmentType } from '../../src/domain/treatmentTypes';
import type { Attack, AttackDraft, Instant, TreatmentDraft } from '../../src/types/journal';
import { HOUR } from '../../src/utils/time';

/** Parses `text` as local time (`2026-03-10 08:00`) unless it has an offset (`…Z`, `…+02:00`). */
export function parseInstant(text: string): Instant {
  const instant = new Date(text.replace(' ', 'T')).getTime();
  if (Number.isNaN(instant) || !text.includes(':'))
    throw new Error(`Invalid date-time text: ${text}`);
  return instant;
}

/** Creates a fake clock that returns `start` until `set` or `advance` is called. */
export function createClock(start = parseInstant('2026-03-15 12:00')) {
  let time = start;
  return {
    now: () => time,
    set: (instant: Instant) => void (time = instant),
    advance: (duration: number) => void (time += duration),
  };
}

/** Creates a deterministic generator of non-sequential 21-character ids. */
export function createIdGenerator(): () => string {
  let count = 0;
  return () => {
    count += 1;
    return (Math.imul(count, 0x9e3779b1) >>> 0).toString(36).padEnd(21, '_');
  };
}

export function createSources(clock: Pick<StoreSources, 'now'> = createClock()): StoreSources {
  return { now: () => clock.now(), newId: createIdGenerator() };
}

/** Builds the draft of an ended two-hour attack. `fields` overrides the defaults. */
export function buildDraft(fields: Partial<AttackDraft> = {}): AttackDraft {
  const { startAt = parseInstant('2026-03-10 08:00') } = fields;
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

export function buildTreatmentUse(
  name: string,
  fields: Partial<TreatmentDraft> = {},
): TreatmentDraft {
  return { name, dose: null, takenAt: null, helped: 'unknown', ...fields };
}

const generateId = createIdGenerator();

/** Builds the stored form of `buildDraft(fields)`. Each item's id equals its name. */
export function buildAttack(fields: Partial<AttackDraft> = {}): Attack {
  const { id = generateId(), ...draft } = buildDraft(fields);
  return {
    ...draft,
    id,
    triggers: draft.triggers.map((name) => ({ id: name, name })),
    symptoms: draft.symptoms.map((name) => ({ id: name, name })),
    treatments: draft.treatments.map((use) => ({
      ...use,
      id: generateId(),
      attackId: id,
      treatmentId: use.name,
      type: guessTreatmentType(use.name),
    })),
    createdAt: draft.startAt,
    updatedAt: draft.startAt,
  };
}
