import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useParts } from '../contexts/PartsContext';
import type { Journal } from '../data/journal';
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

function buildItemsQuery(journal: Journal, kind: ItemKind): ItemsQueryOptions {
  return {
    queryKey: ['items', kind],
    queryFn: () => readJournal<ListItem[]>(journal, (store) => store[LISTS[kind]]()),
  };
}

export function useItems(kind: ItemKind): ListItem[] | undefined {
  const { journal } = useParts();
  return useQuery(buildItemsQuery(journal, kind)).data;
}

/** Returns the list as it was when first loaded by the caller. Later writes do not refetch it. */
export function useItemsSnapshot(kind: ItemKind): ListItem[] | undefined {
  const { journal } = useParts();
  const [snapshot, setSnapshot] = useState<ListItem[]>();
  const { data } = useQuery({ ...buildItemsQuery(journal, kind), enabled: !snapshot });
  if (data && !snapshot) setSnapshot(data);
  return snapshot;
}

/** Loads the list into the cache on mount. A failure is not cached. */
export function usePrefetchItems(kind: ItemKind): void {
  const { journal } = useParts();
  const client = useQueryClient();
  useEffect(() => {
    const query = buildItemsQuery(journal, kind);
    client
      .query(query)
      .catch(() => client.removeQueries({ queryKey: query.queryKey, type: 'inactive' }));
  }, [client, journal, kind]);
}

export function useAttackCount(kind: ItemKind, id: string): number | undefined {
  return useRead(['attackCount', kind, id], (store) => store.countAttacksWith(kind, id));
}
