import { SEVERITY } from '../constants/limits';
import type { AttackDraft, AttackTimes, Instant, ItemKind, TreatmentDraft } from '../types/journal';
import { MINUTE } from '../utils/time';
import { nameError } from './names';
import { clampSeverity } from './severity';
import { lengthError } from './text';

const MAX_START_AHEAD = 5 * MINUTE;

/** A treatment's fields are numbered by its place in the draft. */
export type Field =
  'severity' | 'start' | 'end' | ItemKind | `dose:${number}` | `takenAt:${number}` | 'notes';

export interface FieldMessage {
  field: Field;
  message: string;
}

type Check = [field: Field, message: string | false | undefined];

export function failedChecks(checks: Check[]): FieldMessage[] {
  return checks.flatMap(([field, message]) => (message ? [{ field, message }] : []));
}

export function messageFor(messages: readonly FieldMessage[], field: Field): string | undefined {
  return messages.find((candidate) => candidate.field === field)?.message;
}

export function endErrors(
  { startAt, endAt }: AttackTimes,
  isAnotherOngoing: boolean,
): FieldMessage[] {
  return failedChecks([
    ['end', endAt !== null && !(endAt > startAt) && 'The end must be after the start.'],
    [
      'end',
      endAt === null &&
        isAnotherOngoing &&
        'Another attack is already ongoing. Give this one an end.',
    ],
  ]);
}

export function validateTreatmentUses(uses: readonly TreatmentDraft[]): FieldMessage[] {
  return failedChecks([
    ...uses.map(({ name }): Check => ['treatment', nameError(name)]),
    ...uses.map(({ dose }, index): Check => [`dose:${index}`, lengthError(dose ?? '', 'dose')]),
    ...uses.map(({ takenAt }, index): Check => [
      `takenAt:${index}`,
      takenAt !== null && !Number.isFinite(takenAt) && 'Enter a date and a time.',
    ]),
  ]);
}

/** What keeps a cleaned draft from being saved, in the order of the form's fields. */
export function draftErrors(
  draft: AttackDraft,
  now: Instant,
  isAnotherOngoing: boolean,
): FieldMessage[] {
  const isOnScale = draft.severity === clampSeverity(draft.severity);
  const hasStarted = draft.startAt <= now + MAX_START_AHEAD;
  return [
    ...failedChecks([
      ['severity', !isOnScale && `Choose a severity from ${SEVERITY.min} to ${SEVERITY.max}.`],
      ['start', !hasStarted && "The start can't be more than 5 minutes in the future."],
    ]),
    ...endErrors(draft, isAnotherOngoing),
    ...failedChecks(draft.triggers.map((name) => ['trigger', nameError(name)])),
    ...failedChecks(draft.symptoms.map((name) => ['symptom', nameError(name)])),
    ...validateTreatmentUses(draft.treatments),
    ...failedChecks([['notes', lengthError(draft.notes, 'notes')]]),
  ];
}
