import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useParts } from '../contexts/PartsContext';
import { resetBrowsing } from '../state/browsing';
import type { Write } from './useWrite';

/** Forgets each failed read, so that a screen which is drawn again tries it again. */
export function useForgetFailures(): () => void {
  const client = useQueryClient();
  return () => void client.resetQueries({ predicate: ({ state }) => state.status === 'error' });
}

/** Replaces a journal that can't be opened with an empty one. */
export function useDiscardJournal(onDone: () => void): Write {
  const { journal } = useParts();
  const { mutate, status } = useMutation({
    mutationFn: () => journal.discard(),
    onSuccess: () => {
      resetBrowsing();
      onDone();
    },
  });
  return { run: () => mutate(), status };
}
