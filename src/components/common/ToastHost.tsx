import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LINE, RADIUS, SIZE, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, useToast, type Toast } from '../../state/toast';
import { AppText } from './AppText';
import { layout, Row } from './Layout';
import { TextButton } from './TextButton';

const SHOWN_MS = 3500;
const SHOWN_WITH_UNDO_MS = 10_000;

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToast();
  return (
    <View role="status" style={[layout.column, styles.host, { marginBottom: bottom }]}>
      {toast && <ToastView key={toast.id} {...toast} />}
    </View>
  );
}

function ToastView({ message, onUndo }: Toast): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(hideToast, onUndo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [onUndo]);

  return (
    <Row wrap gap="none" style={[styles.toast, !onUndo && styles.untouchable]}>
      <AppText size="small" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <View style={styles.undo}>
          <TextButton label="Undo" onPress={onUndo} />
        </View>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    bottom: SIZE.tabBar + SPACE.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.button,
    borderWidth: LINE.thin,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  untouchable: { pointerEvents: 'none' },
  undo: { paddingLeft: SPACE.lg, marginLeft: 'auto' },
  message: { paddingVertical: SPACE.md },
}));
