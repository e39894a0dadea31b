import type { ReactElement } from 'react';
import type { Option } from '../../constants/labels';
import { LINE, RADIUS, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Tappable } from './Tappable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const share = { minWidth: `${Math.floor(96 / options.length)}%` } as const;

  return (
    <Row role="radiogroup" aria-label={label} wrap gap="none" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, share, isSelected && styles.selected]}
          >
            <AppText
              size="small"
              weight="medium"
              align="center"
              tone={isSelected ? 'goldText' : 'muted'}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { padding: SPACE.hair, borderRadius: RADIUS.button, backgroundColor: colors.card },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.input,
    borderWidth: LINE.thin,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.goldLine, backgroundColor: colors.selected },
}));
