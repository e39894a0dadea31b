import { useState, type ReactElement } from 'react';
import type { Option } from '../../constants/labels';
import { useNow } from '../../hooks/useNow';
import type { Instant } from '../../types/journal';
import { HOUR, MINUTE } from '../../utils/time';
import { Chip } from '../common/Chip';
import { Row, Stack } from '../common/Layout';
import { ErrorMessage } from '../common/Messages';
import { DateTimeField } from './DateTimeField';

const SHORTCUTS: readonly Option<number>[] = [
  { value: 0, label: 'Now' },
  { value: 30 * MINUTE, label: '30 min ago' },
  { value: HOUR, label: '1 h ago' },
  { value: 2 * HOUR, label: '2 h ago' },
];

interface StartFieldProps {
  value: Instant;
  error?: string;
  hasShortcuts: boolean;
  onChange: (startAt: Instant) => void;
}

export function StartField({
  value,
  error,
  hasShortcuts,
  onChange,
}: StartFieldProps): ReactElement {
  const now = useNow();
  // A chip stays selected while the minutes pass, for as long as the start is the one it set.
  const [tappedAt, setTappedAt] = useState(now);

  function handleShortcut(ago: number): void {
    setTappedAt(now);
    onChange(now - ago);
  }

  return (
    <Stack gap="xs">
      <DateTimeField label="Start" value={value} onChange={onChange} />
      {hasShortcuts && (
        <Row wrap role="radiogroup" aria-label="How long ago">
          {SHORTCUTS.map(({ value: ago, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={value === tappedAt - ago}
              onPress={() => handleShortcut(ago)}
            />
          ))}
        </Row>
      )}
      {error !== undefined && <ErrorMessage message={error} />}
    </Stack>
  );
}
