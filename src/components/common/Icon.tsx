import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorName } from '../../constants/themes';
import { ICON } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON;
  tone?: ColorName;
}

export function Icon({ name, size = 'regular', tone = 'muted' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={ICON[size]} color={colors[tone]} />;
}
