import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useParts } from '../contexts/PartsContext';
import type { JournalReads } from '../data/JournalStore';
import { readJournal } from './readJournal';

export interface ReadErrorOptions {
  /** When false, a failed read returns the previous result or undefined instead of throwing. */
  throwOnError?: boolean;
}

type ReadOptions<Data, Result> = Pick<
  UseQueryOptions<Data, Error, Result>,
  'enabled' | 'select' | 'placeholderData'
> &
  ReadErrorOptions;

/** Undefined until the read is done. A failure throws to the screen's boundary. */
export function useRead<Data, Result = Data>(
  queryKey: QueryKey,
  read: (store: JournalReads) => Promise<Data>,
  options?: ReadOptions<Data, Result>,
): Result | undefined {
  const { journal } = useParts();
  return useQuery({ queryKey, queryFn: () => readJournal(journal, read), ...options }).data;
}
