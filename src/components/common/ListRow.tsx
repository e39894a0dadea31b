import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

interface ListRowProps extends Partial<TappableProps> {
  label: string;
  detail?: string;
  icon?: IconName;
  endIcon?: IconName;
  isDanger?: boolean;
}

/** A row of a menu or a list. Without `onPress` it only informs. */
export function ListRow({
  label,
  detail,
  icon,
  endIcon,
  isDanger,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} tone={isDanger ? 'danger' : 'goldText'} />}
      <Stack fill gap="hair">
        <AppText tone={isDanger ? 'danger' : 'text'}>{label}</AppText>
        {!!detail && (
          <AppText size="small" tone="muted">
            {detail}
          </AppText>
        )}
      </Stack>
      {endIcon && <Icon name={endIcon} tone={props['aria-checked'] ? 'goldText' : 'muted'} />}
    </Row>
  );
  return onPress ? (
    <Tappable {...props} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.button, paddingVertical: SPACE.sm },
});
