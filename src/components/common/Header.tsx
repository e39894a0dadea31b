import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout, Row } from './Layout';
import { TextButton } from './TextButton';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  onCancel?: () => void;
  onEdit?: () => void;
  /** Beside a tab's title. */
  actions?: ReactNode;
}

/** A tab has a large title. A screen that can be left has a centred one beside the way out. */
export function Header({ title, onBack, onCancel, onEdit, actions }: HeaderProps): ReactElement {
  if (!onBack && !onCancel) {
    return (
      <Row wrap spread gap="none" style={[layout.column, styles.header]}>
        <AppText role="heading" size="display" weight="bold">
          {title}
        </AppText>
        {actions}
      </Row>
    );
  }
  return (
    <Row style={[layout.column, styles.header]}>
      <View style={styles.start}>
        {onBack && (
          <IconButton
            label="Back"
            icon="chevron-back"
            tone="goldText"
            onPress={onBack}
            style={styles.start}
          />
        )}
        {onCancel && <TextButton label="Cancel" onPress={onCancel} />}
      </View>
      <AppText role="heading" size="heading" weight="semibold" align="center" style={styles.title}>
        {title}
      </AppText>
      {onEdit ? (
        <TextButton label="Edit" onPress={onEdit} style={styles.end} />
      ) : (
        <View style={styles.spacer} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.target + 2 * SPACE.sm,
    paddingVertical: SPACE.sm,
    alignContent: 'center',
  },
  start: { minWidth: SIZE.button, alignItems: 'flex-start' },
  end: { minWidth: SIZE.button, alignItems: 'flex-end' },
  title: { flexGrow: 1 },
  // Centres the title. The high flexShrink collapses it before a large title has to wrap.
  spacer: { width: SIZE.button, flexShrink: 1000 },
});
