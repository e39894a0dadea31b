import type { ReactElement } from 'react';
import { LINE, RADIUS, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends TappableProps {
  label: string;
  /** Left out for a chip that acts at once. */
  isSelected?: boolean;
  /** Offered by the app, and not yet in the person's own list. */
  isSuggestion?: boolean;
}

export function Chip({
  label,
  isSelected,
  isSuggestion,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const restingTone = isSuggestion ? 'muted' : 'text';
  return (
    <Tappable
      {...props}
      aria-checked={isSelected}
      style={[styles.chip, isSuggestion && styles.suggestion, isSelected && styles.selected, style]}
    >
      <AppText
        size="small"
        weight="medium"
        align="center"
        tone={isSelected ? 'goldText' : restingTone}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

// The padding gives up what the border takes, so selecting a chip moves nothing.
const frame = (borderWidth: number): object => ({
  borderWidth,
  paddingHorizontal: SPACE.md + LINE.thick - borderWidth,
  paddingVertical: SPACE.sm - borderWidth,
});

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    ...frame(LINE.thin),
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    borderColor: colors.edge,
    backgroundColor: colors.raised,
  },
  suggestion: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: 'transparent',
  },
  selected: {
    ...frame(LINE.thick),
    borderStyle: 'solid',
    borderColor: colors.goldLine,
    backgroundColor: colors.selected,
  },
}));
