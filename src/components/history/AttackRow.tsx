import type { ReactElement } from 'react';
import { LINE, RADIUS, SPACE } from '../../constants/tokens';
import { useClock } from '../../contexts/ClockContext';
import { makeStyles } from '../../contexts/ThemeContext';
import type { Attack, Instant } from '../../types/journal';
import { AppText } from '../common/AppText';
import { layout, Row, Stack } from '../common/Layout';
import { SeverityBadge } from '../common/SeverityBadge';
import { Tappable } from '../common/Tappable';
import { durationText, spokenAttack } from './spokenAttack';
import { TriggerTags } from './TriggerTags';

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface AttackRowProps {
  attack: Attack;
  today: Instant;
  onOpen: () => void;
  onDelete: () => void;
}

export function AttackRow({ attack, today, onOpen, onDelete }: AttackRowProps): ReactElement {
  const styles = useStyles();
  const { formats } = useClock();

  return (
    <Tappable
      aria-label={spokenAttack(attack, formats, today)}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={onDelete}
      onPress={onOpen}
      style={[layout.row, styles.row]}
    >
      <SeverityBadge severity={attack.severity} />
      <Stack fill gap="xs">
        <Row wrap spread gap="xs">
          <AppText weight="semibold">{formats.formatRowTitle(attack.startAt, today)}</AppText>
          <AppText tone={attack.endAt === null ? 'goldText' : 'muted'}>
            {durationText(attack)}
          </AppText>
        </Row>
        <TriggerTags triggers={attack.triggers} />
      </Stack>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: LINE.thin,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
}));
