import type { ReactElement } from 'react';
import { durationOf, endAsOf, suggestEnd } from '../../domain/attackTimes';
import { useNow } from '../../hooks/useNow';
import type { AttackTimes, Instant } from '../../types/journal';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Row, Stack } from '../common/Layout';
import { ErrorMessage, Notice } from '../common/Messages';
import { DateTimeField } from './DateTimeField';

interface EndFieldProps extends AttackTimes {
  error?: string;
  notices: readonly string[];
  hasShortcuts?: boolean;
  onChange: (endAt: Instant | null) => void;
}

export function EndField({
  startAt,
  endAt,
  error,
  notices,
  hasShortcuts = true,
  onChange,
}: EndFieldProps): ReactElement {
  const now = useNow();
  const endNow = endAsOf(startAt, now);

  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <DateTimeField<Instant | null>
          label="End"
          value={endAt}
          whenEmpty={{ text: 'Add end', offer: () => suggestEnd(startAt, now) }}
          onChange={onChange}
        />
        {hasShortcuts && (
          <Row wrap role="radiogroup" aria-label="Is it over?">
            <Chip
              role="radio"
              label="Not over yet"
              isSelected={endAt === null}
              onPress={() => onChange(null)}
            />
            <Chip
              role="radio"
              label="Just ended"
              isSelected={endAt === endNow}
              onPress={() => onChange(endNow)}
            />
          </Row>
        )}
      </Stack>
      {error !== undefined && <ErrorMessage message={error} />}
      {error === undefined && endAt !== null && (
        <AppText size="small" tone="muted">
          Duration {formatDuration(durationOf({ startAt, endAt }, now))}
        </AppText>
      )}
      {notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
    </Stack>
  );
}
