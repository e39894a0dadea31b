import isEqual from 'fast-deep-equal';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SIZE, SPACE } from '../../constants/tokens';
import type { Attack, Instant } from '../../types/journal';
import { Button } from '../common/Button';
import { AttackRow } from './AttackRow';

interface SwipeableAttackRowProps {
  attack: Attack;
  today: Instant;
  onOpen: (id: string) => void;
  onDelete: (attack: Attack) => void;
  onSwipeStart: (row: SwipeableMethods | null) => void;
}

// Each write refetches the attacks as new objects, so memo compares the props by value.
export const SwipeableAttackRow = memo(function SwipeableAttackRow({
  attack,
  today,
  onOpen,
  onDelete,
  onSwipeStart,
}: SwipeableAttackRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function handleOpen(): void {
    // A press that ends a swipe or closes the swiped row must not open the attack.
    if (!isSwiped) onOpen(attack.id);
  }

  function handleSwipeStart(): void {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  }

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete(attack);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
      // Swipeable measures this view when a drag starts, so it is always mounted. The button is
      // not, because a screen reader would find one behind every row.
      renderRightActions={() => (
        <View style={styles.action}>
          {isSwiped && (
            <Button
              label="Delete"
              icon="trash-outline"
              variant="danger"
              onPress={handleDelete}
              style={styles.deleteButton}
            />
          )}
        </View>
      )}
      containerStyle={styles.container}
    >
      <AttackRow attack={attack} today={today} onOpen={handleOpen} onDelete={handleDelete} />
    </Swipeable>
  );
}, isEqual);

const styles = StyleSheet.create({
  container: { marginTop: SPACE.sm },
  action: { width: SIZE.swipeAction, paddingLeft: SPACE.sm },
  deleteButton: { flex: 1, flexDirection: 'column', gap: SPACE.none, borderRadius: RADIUS.card },
});
