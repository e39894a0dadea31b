import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useJustEnded, useOngoing } from '../../hooks/useAttacks';
import { Stack } from '../common/Layout';
import { EndedCard } from './EndedCard';
import { OngoingCard } from './OngoingCard';

interface PinnedCardsProps {
  onOpen: (id: string) => void;
}

export function PinnedCards({ onOpen }: PinnedCardsProps): ReactNode {
  const ongoing = useOngoing();
  const ended = useJustEnded();
  if (!ongoing && !ended) return null;

  return (
    <Stack style={styles.cards}>
      {ongoing && <OngoingCard attack={ongoing} onOpen={onOpen} />}
      {ended && ended.endAt !== null && (
        <EndedCard key={ended.id} attack={ended} endAt={ended.endAt} canReopen={ongoing === null} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cards: { paddingTop: SPACE.xs },
});
