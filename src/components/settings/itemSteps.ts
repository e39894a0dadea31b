import type { ListItem } from '../../hooks/useItems';
import type { ItemKind } from '../../types/journal';

export type ItemStep =
  | { name: 'menu' | 'rename' | 'type' | 'pickTarget' | 'delete' }
  | { name: 'merge'; into: ListItem };

/** What each step of an item's sheet is given. */
export interface ItemStepProps {
  kind: ItemKind;
  item: ListItem;
  /** The rest of its list. */
  others: readonly ListItem[];
  /** How many attacks have the item. */
  attackCount: number;
  onStep: (step: ItemStep) => void;
  onClose: () => void;
}
