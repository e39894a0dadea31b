import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { LINE, RADIUS, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { Stack } from './Layout';

interface CardProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** `rows` leaves the vertical padding to its rows; `pinned` has a gold edge. */
  variant?: 'rows' | 'pinned';
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, subtitle, variant, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack style={[styles.card, variant && styles[variant], style]}>
      {title !== undefined && (
        <Stack gap="hair">
          <Heading>{title}</Heading>
          {subtitle !== undefined && (
            <AppText size="small" tone="muted">
              {subtitle}
            </AppText>
          )}
        </Stack>
      )}
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: LINE.thin,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  rows: { paddingVertical: SPACE.xs },
  pinned: { borderColor: colors.goldLine },
}));
