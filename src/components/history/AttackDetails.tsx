import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LOCATIONS } from '../../constants/labels';
import { SPACE } from '../../constants/tokens';
import { useEndNow } from '../../hooks/useAttackWrites';
import { usePrefetchItems } from '../../hooks/useItems';
import type { Attack } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divided } from '../common/Divided';
import { Stack } from '../common/Layout';
import { AttackHeadline } from './AttackHeadline';
import { DeleteAttackDialog } from './DeleteAttackDialog';
import { Timeline } from './Timeline';

interface AttackDetailsProps {
  attack: Attack;
  onDeleted: () => void;
}

export function AttackDetails({ attack, onDeleted }: AttackDetailsProps): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  const end = useEndNow(attack.id);
  // The edit form then renders its trigger chips without waiting for a read.
  usePrefetchItems('trigger');
  const facts = {
    Location: attack.locations.map((location) => LOCATIONS[location].label).join(', '),
    Triggers: attack.triggers.map(({ name }) => name).join(', '),
    Symptoms: attack.symptoms.map(({ name }) => name).join(', '),
    Notes: attack.notes,
  };

  return (
    <>
      <AttackHeadline attack={attack} />
      {attack.endAt === null && <Button label="End now" variant="primary" onPress={end.run} />}
      <Timeline attack={attack} />
      <Card variant="rows">
        <Divided>
          {Object.entries(facts).map(([label, text]) => (
            <Stack key={label} accessible gap="xs" style={styles.fact}>
              <AppText size="small" tone="muted">
                {label}
              </AppText>
              {text.trim() === '' ? (
                <AppText tone="muted">None logged</AppText>
              ) : (
                <AppText>{text}</AppText>
              )}
            </Stack>
          ))}
        </Divided>
      </Card>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="danger"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteAttackDialog
          attack={attack}
          onDeleted={onDeleted}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: SPACE.md },
});
