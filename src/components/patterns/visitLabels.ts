import type { VisitMonth } from '../../domain/visitReport';
import type { Month } from '../../types/journal';
import { formatMonth, type DateFormats } from '../../utils/dateFormats';
import { joinPresent } from '../../utils/format';

/** A month's name in a table, over what makes it less than a whole month. */
export function visitMonthLabel(
  { month, firstStartAt, isCurrent }: VisitMonth,
  formats: DateFormats,
): string {
  const limits = [
    firstStartAt !== null && `from ${formats.dayMonth(firstStartAt)}`,
    isCurrent && 'so far',
  ];
  return joinPresent([formatMonth(month, 'medium'), joinPresent(limits, ', ')], '\n');
}

export function averagesBasis(months: readonly Month[]): string {
  const [first, ...later] = months.map((month) => formatMonth(month));
  if (first === undefined) return 'Averages appear after your first full month.';
  return `Average of ${joinPresent([first, later.at(-1)], ' to ')}`;
}
