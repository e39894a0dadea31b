import { useMutation, type MutationStatus } from '@tanstack/react-query';
import { useRef } from 'react';
import { SAVE_FAILED } from '../constants/labels';
import { useParts } from '../contexts/PartsContext';
import type { JournalWrites } from '../data/JournalStore';
import { hideToastWithMessage, showToast } from '../state/toast';

interface WriteOptions<Input, Result> {
  /** Runs once the change is stored and the screens have read it, even if the caller is gone. */
  onDone?: (result: Result, input: Input) => void;
  /** Forms and dialogs show a failure themselves, where it stays until the next try. */
  showsOwnFailure?: boolean;
  /** A one-tap choice: every tap counts, and its control has already given the haptic. */
  isChoice?: boolean;
  /** The write is started by a toast's Undo button, so the failure toast keeps that button. */
  isUndo?: boolean;
}

export interface Write<Input = void> {
  run: (input: Input) => void;
  status: MutationStatus;
}

/** A change to the journal. Running it again while it is under way does nothing. */
export function useWrite<Input = void, Result = void>(
  write: (store: JournalWrites, input: Input) => Promise<Result>,
  { onDone, showsOwnFailure, isChoice, isUndo }: WriteOptions<Input, Result> = {},
): Write<Input> {
  const { journal, device } = useParts();
  // The mutation's own status arrives with the next render, which a second tap can beat.
  const isUnderWay = useRef(false);

  const { mutate, status } = useMutation({
    mutationFn: async (input: Input) => write(await journal.open(), input),
    onSuccess: (result, input) => {
      if (!isChoice) device.haptic('save');
      onDone?.(result, input);
    },
    onError: (_error, input) => {
      if (!showsOwnFailure) showToast(SAVE_FAILED, isUndo ? () => run(input) : undefined);
    },
    onSettled: () => {
      isUnderWay.current = false;
    },
  });

  function run(input: Input): void {
    if (isUnderWay.current && !isChoice) return;
    isUnderWay.current = true;
    hideToastWithMessage(SAVE_FAILED);
    mutate(input);
  }

  return { run, status };
}
