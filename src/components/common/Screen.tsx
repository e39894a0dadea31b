import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../contexts/ThemeContext';
import { Header, type HeaderProps } from './Header';
import { layout, Stack } from './Layout';

type ScreenProps = PropsWithChildren<HeaderProps>;

/** The page and its header, for content that scrolls by itself. */
export function ScreenFrame({ children, ...header }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAboveTabBar = !header.onBack && !header.onCancel;
  const insets = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isAboveTabBar ? 0 : bottom,
    paddingLeft: left,
  };

  return (
    <View role="main" style={[styles.page, insets]}>
      <Header {...header} />
      {children}
    </View>
  );
}

interface ScrollingScreenProps extends ScreenProps {
  scrollRef?: Ref<ScrollView>;
}

export function Screen({ scrollRef, children, ...header }: ScrollingScreenProps): ReactElement {
  return (
    <ScreenFrame {...header}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.scrollingColumn}
      >
        <Stack>{children}</Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
