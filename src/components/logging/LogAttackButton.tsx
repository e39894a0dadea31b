import { useState, type ReactElement } from 'react';
import { useOngoing } from '../../hooks/useAttacks';
import { usePrefetchItems } from '../../hooks/useItems';
import { Button } from '../common/Button';
import { EndOngoingDialog } from './EndOngoingDialog';

interface LogAttackButtonProps {
  /** Called once no attack is known to be ongoing. */
  onReady: () => void;
}

export function LogAttackButton({ onReady }: LogAttackButtonProps): ReactElement {
  const ongoing = useOngoing();
  const [isAsking, setIsAsking] = useState(false);
  // The first Quick log after launch then renders its trigger chips without waiting for a read.
  usePrefetchItems('trigger');

  function handleEnded(): void {
    setIsAsking(false);
    onReady();
  }

  return (
    <>
      <Button
        large
        label="Log attack"
        icon="add"
        variant="primary"
        onPress={ongoing ? () => setIsAsking(true) : onReady}
      />
      {isAsking && ongoing && (
        <EndOngoingDialog
          attack={ongoing}
          onEnded={handleEnded}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
