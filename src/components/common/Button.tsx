import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { LINE, RADIUS, SIZE, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

const TONES = {
  primary: 'onPrimary',
  secondary: 'goldText',
  plain: 'text',
  danger: 'danger',
} as const;

export type ButtonVariant = keyof typeof TONES;

interface ButtonProps extends TappableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  large?: boolean;
}

export function Button({
  label,
  variant = 'plain',
  icon,
  large,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      style={[layout.row, styles.button, styles[variant], large && styles.large, style]}
    >
      {icon && <Icon name={icon} tone={TONES[variant]} />}
      <AppText
        size={large ? 'heading' : 'body'}
        weight="semibold"
        tone={TONES[variant]}
        align="center"
      >
        {label}
      </AppText>
    </Tappable>
  );
}

/** Buttons side by side, or stacked when their labels need the room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap>
      {Children.map(children, (child) => child && <View style={layout.half}>{child}</View>)}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: SIZE.button,
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: LINE.thin,
  },
  large: { minHeight: SIZE.largeButton, borderRadius: RADIUS.card },
  primary: { backgroundColor: colors.primary, borderColor: colors.primaryEdge },
  secondary: { borderColor: colors.goldLine },
  plain: { borderColor: colors.outline },
  danger: { borderColor: colors.danger },
}));
