import type { ReactNode } from 'react';
import type { MonthFigures } from '../../domain/monthReport';
import { groupBy } from '../../utils/collections';
import { formatMonth } from '../../utils/dateFormats';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface MedicineNoticeProps {
  months: readonly MonthFigures[];
}

/** Informs, and leaves every decision about medicines to the person and their doctor. */
export function MedicineNotice({ months }: MedicineNoticeProps): ReactNode {
  const reached = months.flatMap(({ summary, thresholds }) =>
    thresholds.map((threshold) => ({ ...threshold, month: summary.month })),
  );
  if (reached.length === 0) return null;

  return (
    <Card variant="pinned" title="Worth raising with a doctor">
      {Array.from(
        groupBy(reached, ({ medicines }) => medicines),
        ([medicines, counts]) => (
          <AppText key={medicines} size="small">
            {`${medicines} were logged on ${counts.map(({ days, month }) => `${days} days in ${formatMonth(month)}`).join(', ')}.`}
          </AppText>
        ),
      )}
      <AppText size="small" tone="muted">
        Taking this much for more than three months can itself bring on headaches, according to the
        headache classification ICHD-3. Only doses logged here are counted.
      </AppText>
    </Card>
  );
}
