import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/themes';
import { joinPresent } from '../../utils/format';
import { LegendItem } from '../charts/LegendItem';
import { AppText } from '../common/AppText';
import { Figure } from '../common/Figure';
import { Row } from '../common/Layout';

interface StatProps {
  label: string;
  value: string | number;
  unit?: string;
  /** Makes the label the legend of a chart's series too. */
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Stat({ label, value, unit, color, style }: StatProps): ReactElement {
  return (
    <Figure spoken={joinPresent([`${label}: ${value}`, unit], ' ')} style={style}>
      {color ? (
        <LegendItem label={label} color={color} />
      ) : (
        <AppText size="small" tone="muted">
          {label}
        </AppText>
      )}
      <Row wrap gap="xs" style={styles.value}>
        <AppText size="display" weight="bold">
          {value}
        </AppText>
        {unit !== undefined && (
          <AppText size="small" tone="muted">
            {unit}
          </AppText>
        )}
      </Row>
    </Figure>
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'baseline' },
});
