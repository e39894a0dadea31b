import { useState, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { findItems } from '../../domain/findItems';
import { compareNames } from '../../domain/names';
import { useItems } from '../../hooks/useItems';
import type { ItemKind } from '../../types/journal';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { layout, Stack } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { SHORT_LIST } from '../common/ShowAll';
import { describeItem } from './describeItem';
import { ItemSheet } from './ItemSheet';

interface ItemListProps {
  kind: ItemKind;
}

/** In name order, which puts the near-duplicates that want merging side by side. */
export function ItemList({ kind }: ItemListProps): ReactNode {
  const items = useItems(kind);
  const [query, setQuery] = useState('');
  const [openId, setOpenId] = useState<string | null>(null);
  if (!items) return null;

  const openItem = items.find(({ id }) => id === openId);
  const emptyState =
    items.length === 0 ? (
      <EmptyState
        icon="list-outline"
        title={`No ${kind}s yet`}
        hint="Those that you save with an attack appear here."
      />
    ) : (
      <EmptyState icon="search-outline" title="No names match" hint="Try fewer letters." />
    );

  return (
    <>
      {(items.length > SHORT_LIST || query !== '') && (
        <Stack style={layout.column}>
          <SearchField value={query} placeholder={`Find a ${kind}`} onChange={setQuery} />
        </Stack>
      )}
      <FlatList
        data={findItems(items, query).sort((a, b) => compareNames(a.name, b.name))}
        renderItem={({ item }) => (
          <Card variant="rows" style={styles.item}>
            <ListRow
              label={item.name}
              detail={describeItem(item)}
              endIcon={item.hidden ? 'eye-off-outline' : 'ellipsis-horizontal'}
              onPress={() => setOpenId(item.id)}
            />
          </Card>
        )}
        ListEmptyComponent={emptyState}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={layout.scrollingColumn}
      />
      {openItem && (
        <ItemSheet
          kind={kind}
          item={openItem}
          others={items.filter((other) => other !== openItem)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACE.sm },
});
