import type { ReactElement } from 'react';
import { useDiscardJournal } from '../../hooks/useRecovery';
import { TypedDeleteDialog } from './TypedDeleteDialog';

interface DiscardJournalDialogProps {
  onDiscarded: () => void;
  onCancel: () => void;
}

export function DiscardJournalDialog({
  onDiscarded,
  onCancel,
}: DiscardJournalDialogProps): ReactElement {
  const discardJournal = useDiscardJournal(onDiscarded);
  return (
    <TypedDeleteDialog
      title="Start a new journal?"
      message="This deletes the damaged file and everything in it. It can't be undone."
      write={discardJournal}
      onCancel={onCancel}
    />
  );
}
