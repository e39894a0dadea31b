import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import type { PeriodSummary } from '../../domain/summary';
import { formatDecimal, formatPercent } from '../../utils/format';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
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
    <Row wrap gap="none" style={styles.grid}>
      {Object.entries(figures).map(([label, value]) => (
        <View key={label} style={styles.cell}>
          <Card>
            <Stat label={label} value={value} />
          </Card>
        </View>
      ))}
    </Row>
  );
}

// Padding replaces gap so that both columns are equal. At 50%, rounding could wrap the second.
const styles = StyleSheet.create({
  grid: { margin: -SPACE.md / 2 },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '49.9%', padding: SPACE.md / 2 },
});
