import { useState, type ReactElement } from 'react';
import { useParts } from '../../contexts/PartsContext';
import { JournalError, type JournalErrorCode } from '../../data/JournalError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { DiscardJournalDialog } from './DiscardJournalDialog';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Screen } from './Screen';

const UNEXPECTED: EmptyStateProps = {
  icon: 'alert-circle-outline',
  title: "This screen couldn't be shown",
  hint: 'Your journal has not been changed.',
};

const PROBLEMS: Partial<Record<JournalErrorCode, EmptyStateProps>> = {
  open_failed: {
    icon: 'alert-circle-outline',
    title: "Couldn't open your journal",
    hint: 'It has not been changed. If this keeps happening, free some storage and restart Lowlight.',
  },
  read_failed: {
    icon: 'alert-circle-outline',
    title: "Couldn't read your journal",
    hint: 'It has not been changed. If this keeps happening, restart Lowlight.',
  },
  in_use: {
    icon: 'copy-outline',
    title: 'Your journal is open in another tab',
    hint: 'Close the other tab or window, then retry.',
  },
  newer_version: {
    icon: 'arrow-up-circle-outline',
    title: 'Your journal is from a newer version',
    hint: 'Update Lowlight to open it. It has not been changed.',
  },
  damaged: {
    icon: 'warning-outline',
    title: 'Your journal file is damaged',
    hint: "Lowlight can't read it, and has left it as it is. You can retry, or delete it and start again.",
  },
};

interface ProblemScreenProps {
  error: unknown;
  onRetry: () => void;
  onBack?: () => void;
}

export function ProblemScreen({ error, onRetry, onBack }: ProblemScreenProps): ReactElement {
  const { device } = useParts();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const code = error instanceof JournalError ? error.code : undefined;
  const problem = (code && PROBLEMS[code]) ?? UNEXPECTED;
  useAnnouncement(problem.title);

  return (
    <Screen title="Lowlight" onBack={onBack}>
      <EmptyState {...problem} />
      {/* SQLite asks for a file that was held elsewhere only once for each start. */}
      <Button
        label="Retry"
        variant="primary"
        onPress={code === 'in_use' ? device.reload : onRetry}
      />
      {code === 'damaged' && (
        <Button
          label="Start a new journal"
          variant="danger"
          onPress={() => setIsDiscarding(true)}
        />
      )}
      {isDiscarding && (
        <DiscardJournalDialog onDiscarded={onRetry} onCancel={() => setIsDiscarding(false)} />
      )}
    </Screen>
  );
}
