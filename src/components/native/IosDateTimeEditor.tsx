import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimeEditorProps } from '../../contexts/PartsContext';
import { useTheme } from '../../contexts/ThemeContext';

/** Wheels under the field, which change it as they turn. */
export function IosDateTimeEditor({ label, value, onChange }: DateTimeEditorProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="spinner"
      themeVariant={scheme}
      textColor={colors.text}
      value={new Date(value)}
      onValueChange={(_, date) => onChange(date.getTime())}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center', maxWidth: '100%' },
});
