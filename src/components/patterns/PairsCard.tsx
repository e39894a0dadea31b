import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import type { RankedPair } from '../../domain/rankings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divided } from '../common/Divided';
import { Figure } from '../common/Figure';
import { layout } from '../common/Layout';

const TITLE = 'Trigger pairs';

/** One attack's triggers all go together, which says nothing yet. */
export const ATTACKS_FOR_PAIRS = 2;

interface PairsCardProps {
  pairs: readonly RankedPair[];
  attacksWithTriggers: number;
  /** Ends the sentence that says there are none. */
  when: 'this month' | 'in these months';
}

export function PairsCard({ pairs, attacksWithTriggers, when }: PairsCardProps): ReactElement {
  if (attacksWithTriggers < ATTACKS_FOR_PAIRS) {
    return <Card title={TITLE} subtitle="Log triggers on at least two attacks to see pairs." />;
  }
  if (pairs.length === 0) {
    return <Card title={TITLE} subtitle={`No triggers were logged together ${when}.`} />;
  }
  return (
    <Card title={TITLE} subtitle="Logged together in one attack">
      <Divided>
        {pairs.map(({ key, names, count }) => (
          <Figure
            key={key}
            spoken={`${names.join(' + ')}: ${count}`}
            gap="md"
            style={[layout.row, styles.row]}
          >
            <AppText style={layout.fill}>{names.join(' + ')}</AppText>
            <AppText weight="bold">{count}</AppText>
          </Figure>
        ))}
      </Divided>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
});
