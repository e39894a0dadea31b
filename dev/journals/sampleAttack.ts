import type { Helped, Instant, PainLocation } from '../../src/types/journal';
import { MINUTE } from '../../src/utils/time';
import type { Dice } from './dice';
import type { PreviewAttack, PreviewTreatment } from './previewData';

const TRIGGERS = {
  Stress: 0.55,
  'Skipped meal': 0.3,
  Weather: 0.25,
  'Bright light': 0.2,
  Screens: 0.2,
  Wine: 0.15,
  Travel: 0.08,
  'Strong smell': 0.06,
};

const SYMPTOMS = {
  'Light sensitivity': 0.7,
  Nausea: 0.5,
  'Sound sensitivity': 0.35,
  Aura: 0.15,
  Dizziness: 0.1,
};

export const SAMPLE_NOTES = [
  'Woke up with it after the late train home.',
  'Came on during a long meeting. Eased once I could lie down.',
  'Zigzag lines for about twenty minutes first.',
  'The café was loud and very bright.',
  'Storm coming in all afternoon.',
  'Had to leave work early. Foggy the next morning.',
];

const iso = (at: Instant): string => new Date(at).toISOString();

function treatmentsFor(dice: Dice, startAt: Instant, severity: number): PreviewTreatment[] {
  function outcome(odds: number): Helped {
    if (dice.chance(0.15)) return 'unknown';
    if (dice.chance(odds)) return 'yes';
    return dice.chance(0.5) ? 'partly' : 'no';
  }
  const take = (
    name: string,
    dose: string | null,
    minutesIn: number,
    odds: number,
  ): PreviewTreatment => ({
    name,
    dose,
    takenAt: iso(startAt + (minutesIn + 5 * dice.between(0, 4)) * MINUTE),
    helped: outcome(odds),
  });

  return [
    dice.chance(0.5) && take('Ibuprofen', '400 mg', 10, 0.2),
    severity >= 6 && take('Sumatriptan', '50 mg', 40, 0.75),
    dice.chance(0.35) && take('Dark room', null, 65, 0.5),
    dice.chance(0.15) && take('Cold pack', null, 70, 0.3),
    dice.chance(0.08) && take('Ginger capsules', '1 capsule', 20, 0.2),
  ].filter((use) => use !== false);
}

/** A believable ended attack, of two to about twenty hours. */
export function sampleAttack(dice: Dice, startAt: Instant, severity: number): PreviewAttack {
  const triggers: string[] = dice.some(TRIGGERS);
  if (dice.chance(triggers.includes('Stress') ? 0.7 : 0.2)) triggers.unshift('Sleep loss');

  return {
    start: iso(startAt),
    end: iso(startAt + 5 * dice.between(24, 24 * Math.max(severity, 2)) * MINUTE),
    severity,
    locations: [
      dice.chance(0.7) ? 'left' : 'right',
      ...dice.some<PainLocation>({ behind_eyes: 0.5, temples: 0.3, neck: 0.2 }),
    ],
    triggers,
    symptoms: dice.some(SYMPTOMS),
    treatments: treatmentsFor(dice, startAt, severity),
    notes: SAMPLE_NOTES[dice.between(0, 2 * SAMPLE_NOTES.length)] ?? '',
  };
}
