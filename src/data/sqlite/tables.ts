import type { ItemKind } from '../../types/journal';

// Statements interpolate only constant identifiers such as these. Values are always bound.

export const TABLES: Record<ItemKind, { items: string; links: string; itemId: string }> = {
  trigger: { items: 'triggers', links: 'attack_triggers', itemId: 'trigger_id' },
  symptom: { items: 'symptoms', links: 'attack_symptoms', itemId: 'symptom_id' },
  treatment: { items: 'treatments', links: 'attack_treatments', itemId: 'treatment_id' },
};

/** Maps each append-only text table to the column that stores the text as entered. */
export const TEXT_COLUMNS = { notes: 'notes', names: 'name', doses: 'dose' } as const;

export type TextTable = keyof typeof TEXT_COLUMNS;

/**
 * Builds the join of the items of `kind` with their names. CROSS JOIN makes the item table the
 * outer loop, so a query never scans the erased rows of `names`.
 */
export function buildItemNameJoin(kind: ItemKind): string {
  return `${TABLES[kind].items} CROSS JOIN names USING (name_id)`;
}
