import * as fc from 'fast-check';
import type { AttackDraft, TreatmentDraft } from '../../../src/types/journal';
import { DAY, HOUR, MINUTE } from '../../../src/utils/time';
import { parseInstant } from '../../support/builders';

const FIRST_INSTANT = parseInstant('2026-02-27 00:00');

/** Mostly values of `common`, and a value of `rare` in one case of 20. */
function mixArbitraries<Value>(common: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary: common, weight: 19 }, { arbitrary: rare, weight: 1 });
}

// The value pools are small, so that names, times and doses often collide.
export const instantArbitrary = fc.nat(8).map((step) => FIRST_INSTANT + step * 12 * HOUR);

export const helpedArbitrary = fc.constantFrom('yes', 'partly', 'no', 'unknown');

const unicodeText = fc.string({ unit: 'binary', maxLength: 8 });

export const nameArbitrary = mixArbitraries(
  fc.constantFrom('Wine', ' wine ', 'Rosé', 'ROSE\u0301', 'Rose', 'stress', 'Imigran', '__proto__'),
  unicodeText.map((text) => `x${text}`),
);

export const useArbitrary: fc.Arbitrary<TreatmentDraft> = fc.record({
  name: nameArbitrary,
  dose: mixArbitraries(fc.constantFrom(null, '50 mg', '100 mg'), unicodeText),
  takenAt: fc.option(instantArbitrary, { freq: 2 }),
  helped: helpedArbitrary,
});

/** A draft that is valid unless it would be a second ongoing attack. */
export const validDraftArbitrary: fc.Arbitrary<AttackDraft> = fc
  .record({
    startAt: instantArbitrary,
    duration: fc.constantFrom(null, MINUTE + 1, 12 * HOUR, 3 * DAY),
    severity: fc.integer({ min: 1, max: 10 }),
    locations: fc.array(fc.constantFrom('neck', 'left', 'temples'), { maxLength: 3 }),
    triggers: fc.array(nameArbitrary, { maxLength: 3 }),
    symptoms: fc.array(nameArbitrary, { maxLength: 3 }),
    treatments: fc.array(useArbitrary, { maxLength: 3 }),
    notes: fc.oneof(fc.constantFrom('', 'Café\r\nwine'), unicodeText),
  })
  .map(({ duration, ...fields }) => ({
    ...fields,
    endAt: duration === null ? null : fields.startAt + duration,
  }));

export const draftArbitrary = mixArbitraries(
  validDraftArbitrary,
  validDraftArbitrary.map((draft) => ({ ...draft, endAt: draft.startAt })),
);
