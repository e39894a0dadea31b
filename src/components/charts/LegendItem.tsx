import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/themes';
import { RADIUS, SIZE } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

interface MarkProps {
  color: ColorName;
  shape?: 'swatch' | 'dot';
}

export function Mark({ color, shape = 'swatch' }: MarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: SIZE[shape],
        height: SIZE[shape],
        borderRadius: RADIUS.mark,
        backgroundColor: colors[color],
      }}
    />
  );
}

export function LegendItem({ label, ...mark }: MarkProps & { label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Mark {...mark} />
      <AppText size="small" tone="muted">
        {label}
      </AppText>
    </Row>
  );
}
