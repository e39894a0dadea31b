import isEqual from 'fast-deep-equal';
import { memo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { LINE, RADIUS, SIZE, SPACE } from '../../constants/tokens';
import { useClock } from '../../contexts/ClockContext';
import { makeStyles } from '../../contexts/ThemeContext';
import type { Attack, Instant } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { layout, Row, Stack } from '../common/Layout';
import { SeverityBadge } from '../common/SeverityBadge';
import { Tappable } from '../common/Tappable';
import { durationText, spokenAttack } from './spokenAttack';
import { TriggerTags } from './TriggerTags';

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface AttackRowProps {
  attack: Attack;
  today: Instant;
  onOpen: (id: string) => void;
  onDelete: (attack: Attack) => void;
  onSwipeStart: (row: SwipeableMethods | null) => void;
}

// Each write reads the attacks afresh, so they are compared by value.
export const AttackRow = memo(function AttackRow({
  attack,
  today,
  onOpen,
  onDelete,
  onSwipeStart,
}: AttackRowProps): ReactElement {
  const styles = useStyles();
  const { formats } = useClock();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function handleOpen(): void {
    // A mouse also clicks at the end of its swipe.
    if (!isSwiped) onOpen(attack.id);
  }

  function handleSwipeStart(): void {
    setIsSwiped(true);
    onSwipeStart(swipeable.current);
  }

  function handleDelete(): void {
    swipeable.current?.close();
    onDelete(attack);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
      // Its room is measured as a swipe begins. The button is drawn only then, or a screen reader
      // would find a Delete behind every row.
      renderRightActions={() => (
        <View style={styles.action}>
          {isSwiped && (
            <Button
              label="Delete"
              icon="trash-outline"
              variant="danger"
              onPress={handleDelete}
              style={styles.delete}
            />
          )}
        </View>
      )}
      containerStyle={styles.slot}
    >
      <Tappable
        aria-label={spokenAttack(attack, formats, today)}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={handleDelete}
        onPress={handleOpen}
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
    </Swipeable>
  );
}, isEqual);

const useStyles = makeStyles(({ colors }) => ({
  slot: { marginTop: SPACE.sm },
  row: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: LINE.thin,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  action: { width: SIZE.swipeAction, paddingLeft: SPACE.sm },
  delete: { flex: 1, flexDirection: 'column', gap: SPACE.none, borderRadius: RADIUS.card },
}));
