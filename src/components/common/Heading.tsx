import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TRACKING } from '../../constants/tokens';
import { AppText } from './AppText';

interface HeadingProps {
  children: string;
}

/** The title of a card or of a form's field. */
export function Heading({ children }: HeadingProps): ReactElement {
  return (
    <AppText role="heading" aria-level={2} weight="semibold">
      {children}
    </AppText>
  );
}

/** The quiet heading over a group of cards. */
export function GroupHeading({ children }: HeadingProps): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      size="caption"
      weight="semibold"
      tone="muted"
      style={styles.group}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  group: {
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.hair,
    letterSpacing: TRACKING.capitals,
    textTransform: 'uppercase',
  },
});
