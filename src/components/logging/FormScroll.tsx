import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LINE, SIZE, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import { useSize } from '../../hooks/useSize';
import { layout, Stack } from '../common/Layout';
import { ErrorViewsContext } from '../common/Messages';

/** Room above an error for the field that it is about. */
const ERROR_HEADROOM = 3 * SIZE.target;

interface FormScrollProps extends PropsWithChildren {
  /** Each rise scrolls the first error into view. */
  refusals: number;
  /** Stays in view, above the keyboard too. */
  footer: ReactElement;
}

function topWithin(container: View, view: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

export function FormScroll({ refusals, footer, children }: FormScrollProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, handleFooterLayout] = useSize('height');
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const container = content.current;
    if (refusals === 0 || !container || errorViews.size === 0) return;
    void Promise.all(Array.from(errorViews, (view) => topWithin(container, view))).then((tops) =>
      scroll.current?.scrollTo({
        y: Math.max(0, Math.min(...tops) - ERROR_HEADROOM),
        animated: false,
      }),
    );
  }, [errorViews, refusals]);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={footerHeight + SIZE.target}
        extraKeyboardSpace={-bottom}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.scrollingColumn}
      >
        <Stack ref={content} collapsable={false} gap="lg">
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </Stack>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={handleFooterLayout}
        style={styles.footer}
      >
        <Stack gap="sm" style={layout.column}>
          {footer}
        </Stack>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    paddingVertical: SPACE.md,
    borderTopWidth: LINE.thin,
    borderTopColor: colors.edge,
    backgroundColor: colors.page,
  },
}));
