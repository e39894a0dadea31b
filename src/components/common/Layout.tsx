import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens';

interface StackProps extends ComponentPropsWithRef<typeof View> {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  /** Moves what doesn't fit to the next line, as long names and large text need. */
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap: SPACE[gap] }, fill && layout.fill, style]} />;
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: RowProps): ReactElement {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[layout.row, wrap && layout.wrap, spread && layout.spread, style]}
    />
  );
}

const column = {
  width: '100%',
  maxWidth: SIZE.column,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
} as const;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  /** Half of a wrapping row, or all of it when the content needs more. */
  half: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  /** The centred column that holds all content on a tablet. */
  column,
  scrollingColumn: { ...column, flexGrow: 1, paddingBottom: SPACE.xl },
});
