import type { ReactElement } from 'react';
import type { PeriodSummary } from '../../domain/summary';
import { formatDecimal, formatPercent } from '../../utils/format';
import { Card } from '../common/Card';
import { layout, Row } from '../common/Layout';
import { Stat } from './Stat';

interface HeadlineCardsProps {
  summary: PeriodSummary;
}

export function HeadlineCards({ summary }: HeadlineCardsProps): ReactElement {
  const figures = {
    Attacks: summary.attackCount,
    'Total hours': formatDecimal(summary.totalHours),
    'Average severity': formatDecimal(summary.avgSeverity),
    'Treatments helped': formatPercent(summary.helpedShare),
  };
  return (
    <Row wrap gap="md">
      {Object.entries(figures).map(([label, value]) => (
        <Card key={label} style={layout.half}>
          <Stat label={label} value={value} />
        </Card>
      ))}
    </Row>
  );
}
