import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useParts } from '../contexts/PartsContext';
import type { JournalReads } from '../data/JournalStore';
import { touches } from '../domain/attackTimes';
import { cleanLine, lengthError } from '../domain/text';
import { isLogFilter, useBrowsing, WHOLE_LOG, type LogView } from '../state/browsing';
import type { Attack } from '../types/journal';
import { dayPeriod } from '../utils/time';
import { readJournal } from './readJournal';

// A short first page keeps launch quick. Long later ones keep a refresh deep in the list quick,
// because it reads the loaded pages one after another.
const FIRST_PAGE = 30;
const LATER_PAGE = 150;

interface Page {
  view: LogView;
  attacks: Attack[];
  nextOffset?: number;
}

interface Log {
  /** The view that `attacks` belongs to, which trails the chosen one while that is read. */
  view: LogView | undefined;
  attacks: Attack[];
  loadMore: () => void;
}

async function readPage(store: JournalReads, view: LogView, offset: number): Promise<Page> {
  if (view.kind === 'trigger') {
    return { view, attacks: await store.listAttacks(view.month, view.triggerId) };
  }
  if (view.kind === 'day') {
    const day = dayPeriod(view.day);
    const near = await store.listAttacksTouching(day);
    return { view, attacks: near.filter((attack) => touches(attack, day, Date.now())) };
  }
  const limit = offset === 0 ? FIRST_PAGE : LATER_PAGE;
  const search = view.kind === 'search' ? view.query : undefined;
  const attacks = await store.pageAttacks({ offset, limit, search });
  return { view, attacks, nextOffset: attacks.length === limit ? offset + limit : undefined };
}

/** A search that is empty or too long narrows nothing. */
function viewToRead(view: LogView): LogView {
  if (view.kind !== 'search') return view;
  const query = cleanLine(view.query);
  return query === '' || lengthError(query, 'search') ? WHOLE_LOG : { kind: 'search', query };
}

export function useLog(): Log {
  const { journal } = useParts();
  const view = viewToRead(useBrowsing((state) => state.logView));
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['log', view],
    queryFn: ({ pageParam }) => readJournal(journal, (store) => readPage(store, view, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    // Previous rows stay while a search is typed, but must not appear under a new filter.
    placeholderData: isLogFilter(view) ? undefined : keepPreviousData,
    // The key contains the search text, which must not stay in the cache once the view changes.
    gcTime: 0,
    // It pairs rows by position, which a new attack shifts. The few mounted rows compare themselves.
    structuralSharing: false,
  });

  return {
    view: data?.pages[0]?.view,
    attacks: data?.pages.flatMap((page) => page.attacks) ?? [],
    // By default the next page would cancel a refresh, and leave the rows before it stale.
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
