import { useState, type ReactNode } from 'react';
import { RADIUS, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import {
  durationOf,
  LIKELY_FORGOTTEN_AFTER,
  SEE_DOCTOR_AFTER,
  suggestEndAfterUses,
} from '../../domain/attackTimes';
import { useNow } from '../../hooks/useNow';
import type { Attack } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Stack } from '../common/Layout';
import { TextButton } from '../common/TextButton';
import { ChangeEndDialog } from '../logging/ChangeEndDialog';

interface LongAttackNoteProps {
  attack: Attack;
}

/** Past a day, offers to set the real end, since a forgotten attack inflates the month's hours. */
export function LongAttackNote({ attack }: LongAttackNoteProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const [isSetting, setIsSetting] = useState(false);
  const duration = durationOf(attack, now);
  const isOngoing = attack.endAt === null;
  if (duration < LIKELY_FORGOTTEN_AFTER) return null;

  return (
    <Stack gap="xs" style={styles.note}>
      <AppText weight="semibold">{isOngoing ? 'Is it already over?' : 'When did it end?'}</AppText>
      <AppText size="small" tone="muted">
        {isOngoing ? 'It started' : 'It ran for'} over 24 hours{isOngoing && ' ago'}. If it ended
        earlier, set the time.
      </AppText>
      {isOngoing && duration >= SEE_DOCTOR_AFTER && (
        <AppText size="small">
          An attack that lasts more than 72 hours is a reason to contact a doctor.
        </AppText>
      )}
      <TextButton label="Set the end" icon="time-outline" onPress={() => setIsSetting(true)} />
      {isSetting && (
        <ChangeEndDialog
          attack={attack}
          initialEndAt={suggestEndAfterUses(attack, now)}
          onClose={() => setIsSetting(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  note: {
    padding: SPACE.md,
    paddingBottom: SPACE.none,
    borderRadius: RADIUS.button,
    backgroundColor: colors.raised,
  },
}));
