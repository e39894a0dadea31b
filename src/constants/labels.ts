import type { Helped, ItemKind, PainLocation, TreatmentType } from '../types/journal';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** A table's rows as options, in the order in which they are written. */
export function optionsOf<Value extends string, Row extends { label: string }>(
  table: Record<Value, Row>,
): (Row & Option<Value>)[] {
  return (Object.keys(table) as Value[]).map((value) => ({ ...table[value], value }));
}

export const NO_VALUE = '—';

export const SAVE_FAILED = "Couldn't save. Try again.";

export const LOCATIONS: Record<PainLocation, { label: string }> = {
  left: { label: 'Left' },
  right: { label: 'Right' },
  both_sides: { label: 'Both sides' },
  forehead: { label: 'Forehead' },
  behind_eyes: { label: 'Behind eyes' },
  temples: { label: 'Temples' },
  back_of_head: { label: 'Back of head' },
  neck: { label: 'Neck' },
};

export const HELPED: Record<Helped, { label: string; outcome: string }> = {
  yes: { label: 'Yes', outcome: 'Helped' },
  partly: { label: 'Partly', outcome: 'Partly helped' },
  no: { label: 'No', outcome: 'Did not help' },
  unknown: { label: 'Not sure', outcome: 'Not sure if it helped' },
};

export type SeverityBand = 'mild' | 'moderate' | 'severe';

export const SEVERITY_BANDS: Record<SeverityBand, { label: string; from: number; to: number }> = {
  mild: { label: 'Mild', from: 1, to: 3 },
  moderate: { label: 'Moderate', from: 4, to: 6 },
  severe: { label: 'Severe', from: 7, to: 10 },
};

export const ITEM_KINDS: Record<ItemKind, { label: string }> = {
  trigger: { label: 'Triggers' },
  symptom: { label: 'Symptoms' },
  treatment: { label: 'Treatments' },
};

export const TREATMENT_TYPES: Record<TreatmentType, { label: string; examples: string }> = {
  simple_painkiller: {
    label: 'Simple painkiller',
    examples: 'Ibuprofen, paracetamol, aspirin, naproxen',
  },
  combination_painkiller: {
    label: 'Combination painkiller',
    examples: 'A painkiller with caffeine or codeine: Excedrin, co-codamol',
  },
  triptan: { label: 'Triptan', examples: 'Sumatriptan, rizatriptan, zolmitriptan' },
  ergot: { label: 'Ergot', examples: 'Ergotamine, dihydroergotamine' },
  opioid: { label: 'Opioid', examples: 'Codeine, tramadol, oxycodone' },
  other_medicine: {
    label: 'Other medicine',
    examples: 'Rimegepant, ubrogepant, anti-sickness tablets',
  },
  not_medicine: { label: 'Not a medicine', examples: 'Sleep, a dark room, a cold pack' },
};
