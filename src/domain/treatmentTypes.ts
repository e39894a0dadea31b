import { KNOWN_TREATMENTS } from '../constants/knownTreatments';
import type { TreatmentType } from '../types/journal';
import { searchKey } from './search';

/** Where a name holds several medicines, the first type here that it holds is its type. */
const MEDICINE_PRECEDENCE: readonly TreatmentType[] = [
  'triptan',
  'ergot',
  'combination_painkiller',
  'opioid',
  'simple_painkiller',
  'other_medicine',
];

// Phrases that would cause a false match: "Panadol Extra" contains caffeine but "Panadol Extra
// Strength" does not, and the 3 in "Tylenol 3 x 500" is a tablet count, unlike "Tylenol No. 3 x 2".
const IGNORED_PHRASES = /\b(extra strength|caffeine free|(?<!no )\d+ x)\b/g;

// A number includes an attached multiplier, so that "2xAdvil" splits into "2x" and "advil".
const WORD_OR_NUMBER = /\p{L}+|\d+(\.\d+)?x?/gu;

/** Converts `name` to the format of `KNOWN_TREATMENTS`: folded words separated by spaces. */
function normalizeTreatmentName(name: string): string {
  // searchKey would expand a symbol such as ™ into letters that join the preceding word.
  const withoutSymbols = name.replace(/#/g, ' no ').replace(/\p{S}/gu, ' ');
  return (searchKey(withoutSymbols).match(WORD_OR_NUMBER) ?? []).join(' ');
}

export function isMedicine(type: TreatmentType | null): boolean {
  return type !== null && type !== 'not_medicine';
}

/** Returns the type of the known treatment in `name`, ignoring strength and form, or null. */
export function guessTreatmentType(name: string): TreatmentType | null {
  const normalizedName = normalizeTreatmentName(name);
  // A not_medicine entry must match the whole name: "Sleep" is not a medicine, but "Sleep aid" is.
  if (KNOWN_TREATMENTS.not_medicine.includes(normalizedName)) return 'not_medicine';

  const paddedName = ` ${normalizedName} `.replace(IGNORED_PHRASES, '');
  const containsPhrase = (phrase: string): boolean => paddedName.includes(` ${phrase} `);
  const types = MEDICINE_PRECEDENCE.filter((type) => KNOWN_TREATMENTS[type].some(containsPhrase));

  const [type = null] = types;
  const isCombination =
    (type === 'opioid' && types.includes('simple_painkiller')) ||
    (type === 'simple_painkiller' && containsPhrase('caffeine'));
  return isCombination ? 'combination_painkiller' : type;
}
