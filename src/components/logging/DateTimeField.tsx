import { useId, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useClock } from '../../contexts/ClockContext';
import { useParts } from '../../contexts/PartsContext';
import { useToday } from '../../hooks/useNow';
import type { Instant } from '../../types/journal';
import { pickedInstant } from '../../utils/pickedInstant';
import { AppText } from '../common/AppText';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { layout, Row, Stack } from '../common/Layout';
import { Tappable } from '../common/Tappable';

interface DateTimeFieldProps<Value extends Instant | null> {
  label: string;
  value: Value;
  /** For a time that may be missing: what the field says then, and the time that a tap sets. */
  whenEmpty?: { text: string; offer: () => Instant };
  /** A field inside a card, labelled more quietly than one of the form's own. */
  isMinor?: boolean;
  onChange: (value: Instant | Value) => void;
}

export function DateTimeField<Value extends Instant | null>({
  label,
  value,
  whenEmpty,
  isMinor,
  onChange,
}: DateTimeFieldProps<Value>): ReactElement {
  const { DateTimeEditor } = useParts();
  const { formats } = useClock();
  const today = useToday();
  const textId = useId();
  const [editing, setEditing] = useState<{ before: Value } | null>(null);
  // Clearing the time closes its editor.
  if (editing && value === null) setEditing(null);

  const text = value === null ? whenEmpty?.text : formats.dayAndTime(value, today);

  function handleOpen(): void {
    Keyboard.dismiss();
    if (value === null && whenEmpty) onChange(whenEmpty.offer());
    setEditing({ before: value });
  }

  const handleClose = (): void => setEditing(null);

  return (
    <Stack gap="xs">
      <Row wrap spread gap="none">
        {isMinor ? (
          <AppText size="small" tone="muted">
            {label}
          </AppText>
        ) : (
          <Heading>{label}</Heading>
        )}
        <Tappable
          once
          aria-label={label}
          aria-expanded={editing !== null}
          // Phones read the first of these, and browsers the second.
          accessibilityValue={{ text }}
          aria-describedby={textId}
          onPress={editing ? handleClose : handleOpen}
          style={layout.shrink}
        >
          <Row>
            <AppText id={textId} weight="semibold" tone="goldText">
              {text}
            </AppText>
            <Icon name={editing ? 'chevron-up' : 'create-outline'} tone="goldText" />
          </Row>
        </Tappable>
      </Row>
      {editing && value !== null && (
        <DateTimeEditor
          label={label}
          value={value}
          onChange={(picked) => onChange(pickedInstant(picked, editing.before ?? value))}
          onDone={handleClose}
          onCancel={() => {
            onChange(editing.before);
            handleClose();
          }}
        />
      )}
    </Stack>
  );
}
