import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LINE, RADIUS, SIZE, SPACE } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { bandOf } from '../../domain/severity';
import { AppText } from './AppText';

const TEXT_SIZES = { small: 'small', regular: 'title', large: 'display' } as const;

interface SeverityBadgeProps {
  severity: number;
  /** Shown in place of the number. */
  label?: string;
  size?: keyof typeof TEXT_SIZES;
}

export function SeverityBadge({
  severity,
  label,
  size = 'regular',
}: SeverityBadgeProps): ReactElement {
  const { bands } = useTheme();
  const band = bandOf(severity);
  return (
    <View style={[styles.badge, styles[size], bands[band]]}>
      <AppText size={TEXT_SIZES[size]} weight="bold" tone={band}>
        {label ?? severity}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.button,
    borderWidth: LINE.thin,
  },
  small: { paddingHorizontal: SPACE.sm },
  regular: { minWidth: SIZE.target, minHeight: SIZE.target },
  large: { minWidth: SIZE.largeButton, minHeight: SIZE.largeButton },
});
