import type { ListItem } from '../../hooks/useItems';
import { formatCount, joinPresent } from '../../utils/format';
import { typeLabel } from './TypeChooser';

/** `12 uses · Triptan · Hidden` */
export function describeItem({ useCount, type, hidden }: ListItem): string {
  return joinPresent(
    [formatCount(useCount, 'use'), type !== undefined && typeLabel(type), hidden && 'Hidden'],
    ' · ',
  );
}
