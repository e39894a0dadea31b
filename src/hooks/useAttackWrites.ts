import { newTreatmentDraft } from '../domain/drafts';
import type { AddedUse } from '../data/JournalStore';
import { hideToast, showToast } from '../state/toast';
import type { Attack, Helped, Instant, TreatmentDraft } from '../types/journal';
import { joinPresent } from '../utils/format';
import { useWrite, type Write } from './useWrite';

type Dose = Pick<TreatmentDraft, 'name' | 'dose'>;

export function useEndNow(id: string): Write {
  return useWrite((store) => store.endAttack(id, Date.now()), {
    onDone: () => showToast('Attack ended'),
  });
}

export function useEndAndContinue(id: string, onDone?: () => void): Write {
  return useWrite((store) => store.endAttack(id, Date.now()), { onDone, showsOwnFailure: true });
}

/** Ends an ongoing attack at a chosen time, or moves the end of an ended one. */
export function useMoveEnd({ id, endAt }: Attack, onDone: () => void): Write<Instant> {
  return useWrite(
    (store, at: Instant) => (endAt === null ? store.endAttack(id, at) : store.setEnd(id, at)),
    { onDone, showsOwnFailure: true },
  );
}

export function useReopen(id: string): Write {
  return useWrite((store) => store.setEnd(id, null), { onDone: hideToast });
}

export function useStepSeverity(id: string): Write<number> {
  return useWrite((store, step: number) => store.stepSeverity(id, step), { isChoice: true });
}

export function useRateUse(useId: string): Write<Helped> {
  return useWrite((store, helped: Helped) => store.rateTreatmentUse(useId, helped), {
    isChoice: true,
  });
}

export function useDismissEnded(): Write {
  return useWrite((store) => store.dismissJustEnded());
}

export function useDeleteAttack(id: string, onDeleted: () => void): Write {
  return useWrite((store) => store.deleteAttack(id), {
    showsOwnFailure: true,
    onDone: () => {
      showToast('Attack deleted');
      onDeleted();
    },
  });
}

/** Records a treatment as taken now, and offers Undo. */
export function useTakeNow(attackId: string, onTaken: () => void): Write<Dose> {
  const undo = useWrite((store, added: AddedUse) => store.undoTreatmentUse(added), {
    isUndo: true,
    onDone: () => showToast('Treatment removed'),
  });

  return useWrite(
    (store, { name, dose }: Dose) =>
      store.addTreatmentUse(attackId, { ...newTreatmentDraft(name, dose), takenAt: Date.now() }),
    {
      showsOwnFailure: true,
      onDone: (added, { name, dose }) => {
        showToast(joinPresent([name, dose, 'added'], ' '), () => undo.run(added));
        onTaken();
      },
    },
  );
}
