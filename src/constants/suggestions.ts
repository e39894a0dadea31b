import type { ItemKind } from '../types/journal';

export const SUGGESTIONS: Record<ItemKind, readonly string[]> = {
  trigger: [
    'Stress',
    'Sleep loss',
    'Skipped meal',
    'Menstruation',
    'Weather',
    'Bright light',
    'Strong smell',
    'Alcohol',
  ],
  symptom: ['Nausea', 'Vomiting', 'Light sensitivity', 'Sound sensitivity', 'Aura', 'Dizziness'],
  treatment: [
    'Ibuprofen',
    'Paracetamol',
    'Naproxen',
    'Sumatriptan',
    'Rizatriptan',
    'Dark room',
    'Sleep',
    'Cold pack',
  ],
};
