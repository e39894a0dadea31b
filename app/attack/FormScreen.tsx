import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ConfirmDialog } from '../../src/components/common/Confirmation';
import { ProblemBoundary } from '../../src/components/common/ProblemBoundary';
import { ScreenFrame } from '../../src/components/common/Screen';
import { AttackForm } from '../../src/components/logging/AttackForm';
import type { AttackFormModel } from '../../src/hooks/useAttackForm';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  form: AttackFormModel;
}

/** Closes once the form is saved, and asks before any other way out would lose changes. */
export function FormScreen({ title, form, children }: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const isSaved = form.status === 'success';

  usePreventRemove(form.isChanged && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function handleDiscard(action: NavigationAction): void {
    setLeaving(null);
    navigation.dispatch(action);
  }

  return (
    <>
      {/* This boundary is below the draft store's owner, so Retry restores the entered values. */}
      <ProblemBoundary onBack={() => navigation.goBack()}>
        <ScreenFrame title={title} onCancel={() => navigation.goBack()}>
          <AttackForm form={form} />
          {children}
        </ScreenFrame>
      </ProblemBoundary>
      {leaving && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you entered here won't be saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          variant="danger"
          onConfirm={() => handleDiscard(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </>
  );
}
