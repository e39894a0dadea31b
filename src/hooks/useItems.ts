import type { Item, ItemKind, Treatment } from '../types/journal';
import { useRead } from './useRead';

/** An item of any list. Only a treatment has the optional fields. */
export type ListItem = Item & Partial<Treatment>;

const LISTS = {
  trigger: 'listTriggers',
  symptom: 'listSymptoms',
  treatment: 'listTreatments',
} as const;

export function useItems(kind: ItemKind): ListItem[] | undefined {
  return useRead<ListItem[]>(['items', kind], (store) => store[LISTS[kind]]());
}

export function useAttackCount(kind: ItemKind, id: string): number | undefined {
  return useRead(['attackCount', kind, id], (store) => store.countAttacksWith(kind, id));
}
