import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { LINE, RADIUS, SIZE, SPACE, TYPE } from '../../constants/tokens';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Stack } from './Layout';
import { ErrorMessage } from './Messages';

interface InputProps extends TextInputProps {
  label: string;
  error?: string;
}

/** The bare box, for places where a heading or a placeholder already says what it is. */
export function Input({ label, error, style, ...props }: InputProps): ReactElement {
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={error !== undefined}
      // Keeps health text away from autofill services.
      autoComplete="off"
      importantForAutofill="no"
      disableFullscreenUI
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      selectionColor={colors.goldLine}
      {...props}
      style={[
        styles.input,
        props.multiline && styles.area,
        style,
        error !== undefined && styles.invalid,
      ]}
    />
  );
}

export function TextField(props: InputProps): ReactElement {
  return (
    <Stack gap="xs">
      <AppText aria-hidden size="small" tone="muted">
        {props.label}
      </AppText>
      <Input {...props} />
      {props.error !== undefined && <ErrorMessage message={props.error} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.input,
    borderWidth: LINE.thin,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: TYPE.body,
  },
  area: { minHeight: SIZE.textArea, maxHeight: 2 * SIZE.textArea, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
