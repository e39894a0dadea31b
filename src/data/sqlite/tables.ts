import type { ItemKind } from '../../types/journal';

/** The only text that is ever put into a statement. Everything else is bound. */
export const TABLES: Record<ItemKind, { items: string; links: string; itemId: string }> = {
  trigger: { items: 'triggers', links: 'attack_triggers', itemId: 'trigger_id' },
  symptom: { items: 'symptoms', links: 'attack_symptoms', itemId: 'symptom_id' },
  treatment: { items: 'treatments', links: 'attack_treatments', itemId: 'treatment_id' },
};
