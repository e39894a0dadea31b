import { useState, type ReactElement } from 'react';
import { LINE, RADIUS, SIZE, SPACE, TYPE } from '../../src/constants/tokens';
import type { DateTimeEditorProps } from '../../src/contexts/PartsContext';
import { useTheme } from '../../src/contexts/ThemeContext';
import { wallClock } from '../../src/utils/pickedInstant';

// A year is typed digit by digit, and 0002, 0020 and 0202 are not meant.
const WHOLE_TIME = /^[1-9]\d{3}-/;

export function BrowserDateTimeEditor({
  label,
  value,
  onChange,
  onDone,
  onCancel,
}: DateTimeEditorProps): ReactElement {
  const { colors } = useTheme();
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function handleChange(text: string): void {
    const isWhole = WHOLE_TIME.test(text);
    setUnfinished(isWhole ? null : text);
    if (isWhole) onChange(new Date(text).getTime());
  }

  return (
    <input
      autoFocus
      type="datetime-local"
      aria-label={label}
      value={unfinished ?? wallClock(value)}
      onChange={({ target }) => handleChange(target.value)}
      onBlur={() => setUnfinished(null)}
      onKeyDown={({ key }) => {
        if (key === 'Enter') onDone();
        if (key === 'Escape') onCancel();
      }}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: SIZE.button,
        marginBottom: SPACE.xs,
        paddingInline: SPACE.md,
        border: `${LINE.thin}px solid ${colors.outline}`,
        borderRadius: RADIUS.input,
        background: colors.card,
        color: colors.text,
        fontSize: TYPE.body,
      }}
    />
  );
}
