import type { Instant } from '../../src/types/journal';
import { DAY, dayOf, MINUTE, monthOf, shiftMonth } from '../../src/utils/time';
import { createDice } from './dice';
import type { PreviewAttack, PreviewData } from './previewData';
import { sampleAttack } from './sampleAttack';

const SEED = 20_270_104;

/**
 * A made-up year that ends in an ongoing attack. The month before last is bad enough for the
 * medicine-days notice, and one treatment has no type.
 */
export function sampleJournal(now: Instant): PreviewData {
  const dice = createDice(SEED);
  const badMonth = shiftMonth(monthOf(now), -2);
  const attacks: PreviewAttack[] = [];

  let day = dayOf(now, -365);
  while (day < now - 2 * DAY) {
    const isBad = monthOf(day) === badMonth;
    const startAt = day + 5 * dice.between(5 * 12, 21 * 12) * MINUTE;
    attacks.push(sampleAttack(dice, startAt, isBad ? dice.between(6, 9) : dice.between(2, 8)));
    day = dayOf(day, dice.between(2, isBad ? 3 : 8));
  }

  const ongoing = sampleAttack(dice, now - 135 * MINUTE, 7);
  const treatments = ongoing.treatments?.map((use) => ({ ...use, helped: 'unknown' as const }));
  return { attacks: [...attacks, { ...ongoing, end: null, treatments }] };
}
