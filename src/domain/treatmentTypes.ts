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

export function isMedicine(type: TreatmentType | null): boolean {
  return type !== null && type !== 'not_medicine';
}

/** The type of a well-known name, whatever strength or form is typed beside it. */
export function guessTreatmentType(name: string): TreatmentType | null {
  const key = searchKey(name);
  // "Sleep" is no medicine but "Sleep aid" is, so these must be the whole name.
  if (KNOWN_TREATMENTS.not_medicine.includes(key)) return 'not_medicine';

  // Panadol Extra has caffeine; Panadol Extra Strength is only a stronger tablet.
  const words = key.replace(/extra.strength/, '').match(/[a-z]+|[\d.]*\d/g) ?? [];
  const holds = (known: string): boolean => ` ${words.join(' ')} `.includes(` ${known} `);
  const types = MEDICINE_PRECEDENCE.filter((type) => KNOWN_TREATMENTS[type].some(holds));

  const [type = null] = types;
  const isCombination =
    (type === 'opioid' && types.includes('simple_painkiller')) ||
    (type === 'simple_painkiller' && holds('caffeine'));
  return isCombination ? 'combination_painkiller' : type;
}
