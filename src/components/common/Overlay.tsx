import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, ScrollView, View, type ModalProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LINE, RADIUS, SIZE, SPACE } from '../../constants/tokens';
import { useParts } from '../../contexts/PartsContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { markFormOpen } from '../../state/openForms';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { layout, Row } from './Layout';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface OverlayProps extends PropsWithChildren {
  /** A dialog asks one question in the middle; a sheet offers choices within the thumb's reach. */
  kind: 'dialog' | 'sheet';
  title: string;
  /** Set when a field inside takes the focus, which otherwise goes to each new title. */
  hasAutoFocus?: boolean;
  onClose: () => void;
}

/** Shown for as long as it is rendered. */
export function Overlay({
  kind,
  title,
  hasAutoFocus,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const { device } = useParts();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left };
  const heading = useRef<View>(null);

  useEffect(() => markFormOpen(), []);
  useEffect(() => {
    if (heading.current && !hasAutoFocus) device.focus(heading.current);
  }, [device, hasAutoFocus, title]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, kind === 'sheet' && styles.low, insets]}>
          <View style={[styles.panel, styles[kind]]} onAccessibilityEscape={onClose}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <Row>
                <View
                  ref={heading}
                  accessible
                  role="heading"
                  aria-level={2}
                  tabIndex={-1}
                  style={layout.fill}
                >
                  <AppText size="heading" weight="semibold">
                    {title}
                  </AppText>
                </View>
                {kind === 'sheet' && (
                  <IconButton label="Close" icon="close" onPress={onClose} style={styles.close} />
                )}
              </Row>
              {children}
            </ScrollView>
          </View>
          <Backdrop onPress={onClose} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  low: { justifyContent: 'flex-end', padding: SPACE.sm },
  panel: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: LINE.thin,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  dialog: { maxWidth: SIZE.dialog },
  sheet: { maxWidth: SIZE.column - 2 * SPACE.lg },
  content: { padding: SPACE.lg, gap: SPACE.md },
  close: { margin: -SPACE.sm },
}));
