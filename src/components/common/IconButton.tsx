import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/themes';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ label, icon, tone, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Tappable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size="large" tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
