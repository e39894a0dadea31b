import { dropFilterOn, resetBrowsing } from '../state/browsing';
import { showToast } from '../state/toast';
import type { JournalWrites } from '../data/JournalStore';
import type { Item, ItemKind, TreatmentType } from '../types/journal';
import { useWrite, type Write } from './useWrite';

/** A change made in a dialog, which shows a failure itself and closes on success. */
function useDialogWrite<Input = void>(
  confirmation: string,
  onDone: () => void,
  write: (store: JournalWrites, input: Input) => Promise<void>,
): Write<Input> {
  return useWrite(write, {
    showsOwnFailure: true,
    onDone: () => {
      showToast(confirmation);
      onDone();
    },
  });
}

export function useRenameItem(kind: ItemKind, item: Item, onDone: () => void): Write<string> {
  return useDialogWrite('Renamed', onDone, (store, name: string) =>
    store.renameItem(kind, item.id, name),
  );
}

export function useToggleHidden(kind: ItemKind, item: Item, onDone: () => void): Write {
  const confirmation = `${item.name} is ${item.hidden ? 'shown again' : 'hidden'}`;
  return useDialogWrite(confirmation, onDone, (store) =>
    store.hideItem(kind, item.id, !item.hidden),
  );
}

export function useSetTreatmentType(id: string, onDone: () => void): Write<TreatmentType | null> {
  return useDialogWrite('Type saved', onDone, (store, type: TreatmentType | null) =>
    store.setTreatmentType(id, type),
  );
}

export function useMergeItem(kind: ItemKind, item: Item, onDone: () => void): Write<Item> {
  return useDialogWrite('Merged', onDone, async (store, into: Item) => {
    await store.mergeItems(kind, item.id, into.id);
    dropFilterOn(item.id);
  });
}

export function useDeleteItem(kind: ItemKind, item: Item, onDone: () => void): Write {
  return useDialogWrite('Deleted', onDone, async (store) => {
    await store.deleteItem(kind, item.id);
    dropFilterOn(item.id);
  });
}

export function useDeleteAll(onDone: () => void): Write {
  return useDialogWrite('All data deleted', onDone, async (store) => {
    await store.deleteAll();
    resetBrowsing();
  });
}
