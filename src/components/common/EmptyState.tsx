import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
}

export function EmptyState({ icon, title, hint }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.block}>
      <Icon name={icon} size="hero" tone="goldLine" />
      <AppText size="heading" weight="semibold" align="center">
        {title}
      </AppText>
      <AppText size="small" tone="muted" align="center">
        {hint}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.dialog,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
});
