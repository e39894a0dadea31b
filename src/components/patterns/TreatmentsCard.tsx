import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import type { RankedTreatment } from '../../domain/rankings';
import { formatCount, formatPercent } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divided } from '../common/Divided';
import { Figure } from '../common/Figure';
import { layout, Stack } from '../common/Layout';
import { ShowAll } from '../common/ShowAll';

interface TreatmentsCardProps {
  treatments: readonly RankedTreatment[];
  /** Adds the days and ratings that each rate rests on. */
  showsBasis?: boolean;
}

export function TreatmentsCard({ treatments, showsBasis }: TreatmentsCardProps): ReactElement {
  if (treatments.length === 0) return <Card title="Treatments" subtitle="None logged." />;

  function rowFor({ id, name, uses, days, rated, helpedRate }: RankedTreatment): ReactElement {
    const usage =
      formatCount(uses, 'use') +
      (showsBasis ? ` on ${formatCount(days, 'day')}, ${rated} rated` : '');
    const rate = formatPercent(helpedRate);
    return (
      <Figure
        key={id}
        spoken={`${name}: ${usage}, ${helpedRate === null ? 'not rated' : `${rate} helped`}`}
        style={[layout.row, layout.wrap, layout.spread, styles.row]}
      >
        <Stack gap="hair" style={layout.shrink}>
          <AppText>{name}</AppText>
          <AppText size="small" tone="muted">
            {usage}
          </AppText>
        </Stack>
        <AppText tone="muted">
          <AppText weight="bold">{rate}</AppText>
          {helpedRate !== null && ' helped'}
        </AppText>
      </Figure>
    );
  }

  return (
    <Card title="Treatments" subtitle="Of the rated uses; partly counts as half">
      <ShowAll values={treatments}>{(shown) => <Divided>{shown.map(rowFor)}</Divided>}</ShowAll>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
});
