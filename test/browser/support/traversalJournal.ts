import {
  buildAttack,
  buildAttackOnDay,
  buildOngoingAttack,
  createRange,
  getTimeHoursAgo,
} from './builders';

// Each value has the maximum length of 40 characters.
export const LONG_TRIGGER = 'Flickering lights in the open-plan floor';
export const SINGLE_WORD_TRIGGER = 'Wetterumschwungsempfindlichkeitsschmerze';
export const LONG_TREATMENT = 'Blue tablets from the travel kit, halved';
const LONG_SYMPTOM = 'Pins and needles in the left hand or arm';
const LONG_DOSE = 'Two with water, then one more after food';

/** The journal that `screenTraversal.ts` requires. It renders every card, note and notice. */
export const TRAVERSAL_JOURNAL = [
  buildAttack('2026-03-25T08:00:00Z', { triggers: ['Weather'] }),
  ...createRange(1, 10).map((day) =>
    buildAttackOnDay(day, {
      severity: day,
      triggers: ['Stress', LONG_TRIGGER, `Food ${day}`],
      treatments: [{ name: 'Sumatriptan', dose: '50 mg', helped: 'yes' }],
    }),
  ),
  buildOngoingAttack(73, {
    severity: 8,
    locations: ['left', 'behind_eyes'],
    triggers: [LONG_TRIGGER, SINGLE_WORD_TRIGGER, 'Stress', 'Weather'],
    symptoms: ['Nausea', LONG_SYMPTOM],
    treatments: [{ name: LONG_TREATMENT, dose: LONG_DOSE, takenAt: getTimeHoursAgo(2) }],
    notes: 'Woke up with it.\nWorse on the stairs.',
  }),
];
