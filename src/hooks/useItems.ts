import { usePrefetchQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useParts } from '../contexts/PartsContext';
import type { Item, ItemKind, Treatment } from '../types/journal';
import { readJournal } from './readJournal';
import { useRead } from './useRead';

/** An item of any list. Only a treatment has the optional fields. */
export type ListItem = Item & Partial<Treatment>;

const LISTS = {
  trigger: 'listTriggers',
  symptom: 'listSymptoms',
  treatment: 'listTreatments',
} as const;

interface ItemsQueryOptions {
  queryKey: QueryKey;
  queryFn: () => Promise<ListItem[]>;
}

function useItemsQueryOptions(kind: ItemKind): ItemsQueryOptions {
  const { journal } = useParts();
  return {
    queryKey: ['items', kind],
    queryFn: () => readJournal<ListItem[]>(journal, (store) => store[LISTS[kind]]()),
  };
}

export function useItems(kind: ItemKind): ListItem[] | undefined {
  return useQuery(useItemsQueryOptions(kind)).data;
}

/** Returns the list as it was when first loaded by the caller. Later writes do not refetch it. */
export function useItemsSnapshot(kind: ItemKind): ListItem[] | undefined {
  const [snapshot, setSnapshot] = useState<ListItem[]>();
  const { data } = useQuery({ ...useItemsQueryOptions(kind), enabled: !snapshot });
  if (data && !snapshot) setSnapshot(data);
  return snapshot;
}

/** Loads the list into the cache without subscribing to it. */
export function usePrefetchItems(kind: ItemKind): void {
  usePrefetchQuery(useItemsQueryOptions(kind));
}

export function useAttackCount(kind: ItemKind, id: string): number | undefined {
  return useRead(['attackCount', kind, id], (store) => store.countAttacksWith(kind, id));
}
