import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useJustEnded, useOngoing } from '../../hooks/useAttacks';
import { Stack } from '../common/Layout';
import { EndedCard } from './EndedCard';
import { OngoingCard } from './OngoingCard';

interface PinnedCardsProps {
  isFiltered: boolean;
  onOpen: (id: string) => void;
}

export function PinnedCards({ isFiltered, onOpen }: PinnedCardsProps): ReactNode {
  const ongoing = useOngoing();
  const justEnded = useJustEnded();
  // An Ended card that predates the filter is hidden, because it would push the matches off screen.
  const [initialEndedId] = useState(justEnded?.id);
  const ended = isFiltered && justEnded?.id === initialEndedId ? null : justEnded;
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
