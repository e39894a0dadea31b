import { SUGGESTIONS } from '../constants/suggestions';
import type { Item, ItemKind } from '../types/journal';
import { uniqueBy } from '../utils/collections';
import { nameKey, sameNameAs, toItemName } from './names';
import { matchesQuery } from './search';

/** A list shorter than this is filled out with suggestions. */
const FULL_LIST = 8;

interface Choices {
  /** The person's own names: the visible list in its order, then the extra ones. */
  own: string[];
  suggested: string[];
}

/**
 * The names to offer from a personal list. `extra` names are offered even if they are hidden or not
 * in the list yet, because they are on the attack.
 */
export function listChoices(
  kind: ItemKind,
  items: readonly Item[],
  extra: readonly string[] = [],
): Choices {
  const visible = items.filter(({ hidden }) => !hidden).map(({ name }) => name);
  const suggested = visible.length < FULL_LIST ? unusedSuggestions(kind, items) : [];
  const offered = new Set([...visible, ...suggested]);
  const others = uniqueBy(extra, nameKey).filter((name) => !offered.has(name));
  return { own: [...visible, ...others], suggested };
}

function unusedSuggestions(kind: ItemKind, items: readonly Item[]): string[] {
  const taken = new Set(items.map(({ name }) => nameKey(name)));
  return SUGGESTIONS[kind].filter((name) => !taken.has(nameKey(name)));
}

/** Keeps the choices that match `query` or are in `selectedNames`. */
export function narrowChoices(
  { own, suggested }: Choices,
  query: string,
  selectedNames: readonly string[] = [],
): Choices {
  const isMatch = matchesQuery(query);
  const isVisible = (name: string): boolean => isMatch(name) || selectedNames.includes(name);
  return { own: own.filter(isVisible), suggested: suggested.filter(isVisible) };
}

/** Typed text in the spelling that is already known for it, if there is one. */
export function resolveName(kind: ItemKind, text: string, known: readonly string[]): string {
  return known.find(sameNameAs(text)) ?? toItemName(kind, text);
}
