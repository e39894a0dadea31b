import type { ItemRef } from '../types/journal';
import { matchesQuery } from './search';
import { cleanLine, lengthError } from './text';

/** A query that is too long narrows nothing; its field says why. */
export function findItems<Found extends ItemRef>(items: readonly Found[], query: string): Found[] {
  const matches = matchesQuery(lengthError(cleanLine(query), 'search') ? '' : query);
  return items.filter(({ name }) => matches(name));
}
