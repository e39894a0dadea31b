import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { HELPED, optionsOf } from '../../constants/labels';
import { LINE, RADIUS, SIZE, SPACE, TYPE } from '../../constants/tokens';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import type { Helped } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { Tappable } from '../common/Tappable';

interface HelpedFieldProps {
  value: Helped;
  onChange: (helped: Helped) => void;
}

export function HelpedField({ value, onChange }: HelpedFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  // On iOS the picker is a tall wheel, so it opens from a row. Elsewhere it is a row itself.
  const isWheel = Platform.OS === 'ios';
  const [isOpen, setIsOpen] = useState(!isWheel);

  return (
    <Stack gap="xs">
      <AppText aria-hidden size="small" tone="muted">
        Helped
      </AppText>
      <View style={styles.box}>
        {isWheel && (
          <Tappable
            aria-label={`Helped: ${HELPED[value].label}`}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          >
            <Row spread>
              <AppText>{HELPED[value].label}</AppText>
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
            </Row>
          </Tappable>
        )}
        {isOpen && (
          <Picker
            aria-label="Helped"
            accessibilityLabel="Helped"
            mode="dropdown"
            selectedValue={value}
            onValueChange={(helped) => onChange(helped)}
            dropdownIconColor={colors.muted}
            style={[styles.picker, styles.text]}
            itemStyle={styles.text}
          >
            {optionsOf(HELPED).map((option) => (
              <Picker.Item
                key={option.value}
                label={option.label}
                value={option.value}
                style={styles.text}
              />
            ))}
          </Picker>
        )}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.input,
    borderWidth: LINE.thin,
    borderColor: colors.outline,
  },
  picker: { minHeight: SIZE.target, borderWidth: 0 },
  text: { color: colors.text, backgroundColor: colors.card, fontSize: TYPE.body },
}));
