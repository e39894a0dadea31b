import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACE } from '../../constants/tokens';
import { useOngoing } from '../../hooks/useAttacks';
import { useLog } from '../../hooks/useLog';
import { useToday } from '../../hooks/useNow';
import { isLogFilter, useBrowsing, type LogView } from '../../state/browsing';
import type { Attack, Month } from '../../types/journal';
import { formatMonth } from '../../utils/dateFormats';
import { monthOf, monthStart } from '../../utils/time';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { GroupHeading } from '../common/Heading';
import { layout } from '../common/Layout';
import { DeleteAttackDialog } from './DeleteAttackDialog';
import { PinnedCards } from './PinnedCards';
import { SwipeableAttackRow } from './SwipeableAttackRow';

const NONE_IN_FILTER: EmptyStateProps = {
  icon: 'funnel-outline',
  title: 'No attacks match this filter',
  hint: 'Clear the filter to see every attack.',
};

const EMPTY_STATES: Record<LogView['kind'], EmptyStateProps> = {
  all: {
    icon: 'journal-outline',
    title: 'No attacks logged yet',
    hint: 'When one starts, two taps record it. Details can wait until you feel better.',
  },
  search: {
    icon: 'search-outline',
    title: 'No attacks match your search',
    hint: 'Search looks in notes, triggers, symptoms and treatments.',
  },
  trigger: NONE_IN_FILTER,
  day: NONE_IN_FILTER,
};

type Entry = Month | Attack;

/** Puts each month before its attacks, which come newest first. */
function withMonths(attacks: readonly Attack[]): Entry[] {
  let monthBegan = Infinity;
  return attacks.flatMap((attack): Entry[] => {
    if (attack.startAt >= monthBegan) return [attack];
    const month = monthOf(attack.startAt);
    monthBegan = monthStart(month);
    return [month, attack];
  });
}

interface AttackListProps {
  listRef: RefObject<FlatList<Entry> | null>;
  onOpen: (id: string) => void;
}

export function AttackList({ listRef, onOpen }: AttackListProps): ReactElement {
  const { view, attacks, loadMore } = useLog();
  const today = useToday();
  const [toDelete, setToDelete] = useState<Attack | null>(null);

  const chosenView = useBrowsing((state) => state.logView);
  const ongoingId = useOngoing()?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [chosenView, listRef, ongoingId]);

  const swipedRow = useRef<SwipeableMethods | null>(null);
  function setSwipedRow(row: SwipeableMethods | null): void {
    if (swipedRow.current !== row) swipedRow.current?.close();
    swipedRow.current = row;
  }

  function handleScrollStart(): void {
    setSwipedRow(null);
    // On Android the keyboard covers the last rows, because the window does not resize.
    Keyboard.dismiss();
  }

  // The pinned attack is a row too only where rows are counted: under a filter or a search.
  const rows = view?.kind === 'all' ? attacks.filter(({ endAt }) => endAt !== null) : attacks;
  const handleCloseDialog = (): void => setToDelete(null);

  return (
    <>
      <FlatList
        ref={listRef}
        data={withMonths(rows)}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View style={styles.month}>
              <GroupHeading>{formatMonth(item)}</GroupHeading>
            </View>
          ) : (
            <SwipeableAttackRow
              attack={item}
              today={today}
              onOpen={onOpen}
              onDelete={setToDelete}
              onSwipeStart={setSwipedRow}
            />
          )
        }
        // With the keyboard up, the cards would leave no room for a search's results.
        ListHeaderComponent={
          view?.kind === 'search' ? null : (
            <PinnedCards
              key={chosenView.kind}
              isFiltered={isLogFilter(chosenView)}
              onOpen={onOpen}
            />
          )
        }
        ListEmptyComponent={
          view && attacks.length === 0 ? <EmptyState {...EMPTY_STATES[view.kind]} /> : null
        }
        onScrollBeginDrag={handleScrollStart}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maxToRenderPerBatch={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={layout.scrollingColumn}
      />
      {toDelete && (
        <DeleteAttackDialog
          attack={toDelete}
          onDeleted={handleCloseDialog}
          onCancel={handleCloseDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: SPACE.sm },
});
