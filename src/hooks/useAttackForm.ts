import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { cleanDraft, draftOf, newDraft } from '../domain/drafts';
import { takenAtNotices, timeNotices } from '../domain/notices';
import { draftErrors, type FieldMessage } from '../domain/validation';
import { showWholeLog } from '../state/browsing';
import { createDraftStore, draftToSave, type DraftState } from '../state/draft';
import { markFormOpen } from '../state/openForms';
import { hideToast, showToast } from '../state/toast';
import type { Attack, AttackDraft } from '../types/journal';
import { useAttacksAround, useOngoing } from './useAttacks';
import { useNow } from './useNow';
import { useWrite, type Write } from './useWrite';

export interface AttackFormModel extends DraftState {
  initial: AttackDraft;
  errors: FieldMessage[];
  timeNotices: string[];
  takenAtNotices: FieldMessage[];
  isChanged: boolean;
  /** How often Save has been turned down for errors. */
  refusals: number;
  status: Write['status'];
  save: () => void;
}

/** The form for a new attack, or for changing the one given. */
export function useAttackForm(attack?: Attack): AttackFormModel {
  const now = useNow();
  const [initial] = useState(() => (attack ? draftOf(attack) : newDraft(now)));
  const [store] = useState(() => createDraftStore(initial));
  const [refusals, setRefusals] = useState(0);
  const state = useStore(store);
  const toSave = draftToSave(state);

  useEffect(() => {
    // An Undo that outlived the Log could change the attack behind the form's back.
    hideToast();
    return markFormOpen();
  }, []);

  const { run, status } = useWrite((journal, draft: AttackDraft) => journal.saveAttack(draft), {
    showsOwnFailure: true,
    onDone: () => {
      if (!attack) showWholeLog();
      showToast('Attack saved');
    },
  });

  // Once it is sent, the attack is in the journal too, and must not clash with itself.
  const isSent = status === 'pending' || status === 'success';
  const isOther = ({ id }: Attack): boolean => !isSent && id !== initial.id;
  // Throwing here would unmount the draft. The store repeats the ongoing check on save.
  const ongoing = useOngoing({ throwOnError: false });
  const isAnotherOngoing = !!ongoing && isOther(ongoing);
  const nearbyAttacks =
    useAttacksAround({ from: toSave.startAt, to: toSave.endAt ?? now }, { throwOnError: false }) ??
    [];

  function save(): void {
    if (isSent) return;
    const draft = draftToSave(store.getState());
    const [firstError] = draftErrors(draft, now, isAnotherOngoing);
    if (firstError) {
      AccessibilityInfo.announceForAccessibility(firstError.message);
      setRefusals((count) => count + 1);
    } else {
      run(draft);
    }
  }

  return {
    ...state,
    initial,
    errors: draftErrors(toSave, now, isAnotherOngoing),
    timeNotices: timeNotices(toSave, nearbyAttacks.filter(isOther), now),
    takenAtNotices: takenAtNotices(toSave, now),
    isChanged: !isEqual(toSave, cleanDraft(initial)),
    refusals,
    status,
    save,
  };
}
