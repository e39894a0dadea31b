import { LOCATIONS, optionsOf } from '../constants/labels';
import { SEVERITY } from '../constants/limits';
import type {
  Attack,
  AttackDraft,
  Instant,
  ItemKind,
  TagKind,
  TreatmentDraft,
} from '../types/journal';
import { uniqueBy } from '../utils/collections';
import { floorToMinute } from '../utils/time';
import { nameKey, toItemName } from './names';
import { cleanLine, cleanNotes } from './text';

export const TAG_FIELDS = { trigger: 'triggers', symptom: 'symptoms' } as const;

export function newDraft(now: Instant): AttackDraft {
  return {
    startAt: floorToMinute(now),
    endAt: null,
    severity: SEVERITY.initial,
    locations: [],
    triggers: [],
    symptoms: [],
    treatments: [],
    notes: '',
  };
}

export function newTreatmentDraft(name: string, dose: string | null): TreatmentDraft {
  return { name, dose, takenAt: null, helped: 'unknown' };
}

export function draftOf(attack: Attack): AttackDraft {
  return {
    id: attack.id,
    startAt: attack.startAt,
    endAt: attack.endAt,
    severity: attack.severity,
    locations: attack.locations,
    triggers: attack.triggers.map(({ name }) => name),
    symptoms: attack.symptoms.map(({ name }) => name),
    treatments: attack.treatments.map(({ id, name, dose, takenAt, helped }) => ({
      id,
      name,
      dose,
      takenAt,
      helped,
    })),
    notes: attack.notes,
  };
}

export function namesOn(draft: AttackDraft, kind: ItemKind): string[] {
  return kind === 'treatment' ? draft.treatments.map(({ name }) => name) : draft[TAG_FIELDS[kind]];
}

export function cleanTime(at: Instant | null): Instant | null {
  return at === null ? null : floorToMinute(at);
}

export function cleanTreatmentDraft(use: TreatmentDraft): TreatmentDraft {
  return {
    ...use,
    name: toItemName('treatment', use.name),
    dose: cleanLine(use.dose ?? '') || null,
    takenAt: cleanTime(use.takenAt),
  };
}

function cleanTags(kind: TagKind, texts: readonly string[]): string[] {
  const names = texts.map((text) => toItemName(kind, text)).filter((name) => name !== '');
  return uniqueBy(names, nameKey);
}

/** The draft as it is stored: whole minutes, clean text, and each name and location once. */
export function cleanDraft(draft: AttackDraft): AttackDraft {
  return {
    ...draft,
    startAt: floorToMinute(draft.startAt),
    endAt: cleanTime(draft.endAt),
    locations: optionsOf(LOCATIONS)
      .map(({ value }) => value)
      .filter((location) => draft.locations.includes(location)),
    triggers: cleanTags('trigger', draft.triggers),
    symptoms: cleanTags('symptom', draft.symptoms),
    treatments: draft.treatments.map(cleanTreatmentDraft),
    notes: cleanNotes(draft.notes),
  };
}
