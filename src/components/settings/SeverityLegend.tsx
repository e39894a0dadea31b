import type { ReactElement } from 'react';
import { optionsOf, SEVERITY_BANDS } from '../../constants/labels';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { layout, Row } from '../common/Layout';
import { SeverityBadge } from '../common/SeverityBadge';

export function SeverityLegend(): ReactElement {
  return (
    <Card>
      <Row wrap spread>
        {optionsOf(SEVERITY_BANDS).map(({ label, from, to }) => (
          <Figure key={label} spoken={`${label}: ${from} to ${to}`} style={layout.row}>
            <SeverityBadge size="small" severity={from} label={`${from}–${to}`} />
            <AppText size="small">{label}</AppText>
          </Figure>
        ))}
      </Row>
    </Card>
  );
}
