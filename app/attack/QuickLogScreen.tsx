import { useState, type ReactElement } from 'react';
import { EndOngoingDialog } from '../../src/components/logging/EndOngoingDialog';
import { useAttackForm } from '../../src/hooks/useAttackForm';
import { useOngoing } from '../../src/hooks/useAttacks';
import type { StackProps } from '../routes';
import { FormScreen } from './FormScreen';

export function QuickLogScreen({ navigation }: StackProps<'QuickLog'>): ReactElement {
  const form = useAttackForm();
  // "Log attack" works before the journal has opened, so an ongoing attack can load after this mounts.
  const ongoing = useOngoing();
  const [isPromptDismissed, setIsPromptDismissed] = useState(false);

  function handleCancelPrompt(): void {
    setIsPromptDismissed(true);
    if (!form.isChanged) navigation.goBack();
  }

  return (
    <FormScreen title="Log attack" form={form}>
      {ongoing && form.status === 'idle' && !isPromptDismissed && (
        <EndOngoingDialog attack={ongoing} onCancel={handleCancelPrompt} />
      )}
    </FormScreen>
  );
}
