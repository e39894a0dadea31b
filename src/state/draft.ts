import { createStore, type StoreApi } from 'zustand';
import { cleanDraft, namesOn, newTreatmentDraft, TAG_FIELDS } from '../domain/drafts';
import { sameNameAs } from '../domain/names';
import { cleanLine } from '../domain/text';
import type { AttackDraft, ItemKind, TreatmentDraft } from '../types/journal';

export interface DraftActions {
  change: (fields: Partial<AttackDraft>) => void;
  type: (kind: ItemKind, text: string) => void;
  /** `dose` is where a treatment's first use starts. */
  select: (kind: ItemKind, name: string, dose: string | null) => void;
  deselect: (kind: ItemKind, name: string) => void;
  changeUse: (index: number, fields: Partial<TreatmentDraft>) => void;
  repeatUse: (index: number) => void;
  removeUse: (index: number) => void;
}

export interface DraftState {
  draft: AttackDraft;
  /** The text in each "+ Add" field. */
  typed: Record<ItemKind, string>;
  /** Every name that has been on the draft. Its chip stays, so a slip can be taken back. */
  touched: Record<ItemKind, string[]>;
  actions: DraftActions;
}

function forEachKind<Value>(valueOf: (kind: ItemKind) => Value): Record<ItemKind, Value> {
  return {
    trigger: valueOf('trigger'),
    symptom: valueOf('symptom'),
    treatment: valueOf('treatment'),
  };
}

/** Returns `draft` with `name` added. A treatment is added as `uses`. */
function addName(
  draft: AttackDraft,
  kind: ItemKind,
  name: string,
  uses = [newTreatmentDraft(name, null)],
): AttackDraft {
  const names = namesOn(draft, kind);
  if (cleanLine(name) === '' || names.some(sameNameAs(name))) return draft;
  return kind === 'treatment'
    ? { ...draft, treatments: [...draft.treatments, ...uses] }
    : { ...draft, [TAG_FIELDS[kind]]: [...names, name] };
}

function withoutName(draft: AttackDraft, kind: ItemKind, name: string): AttackDraft {
  return kind === 'treatment'
    ? { ...draft, treatments: draft.treatments.filter((use) => use.name !== name) }
    : { ...draft, [TAG_FIELDS[kind]]: namesOn(draft, kind).filter((other) => other !== name) };
}

/** What Save would store: the draft, with any text left in an "+ Add" field. */
export function draftToSave({ draft, typed }: Pick<DraftState, 'draft' | 'typed'>): AttackDraft {
  const kinds = Object.keys(typed) as ItemKind[];
  return cleanDraft(kinds.reduce((whole, kind) => addName(whole, kind, typed[kind]), draft));
}

export function createDraftStore(initial: AttackDraft): StoreApi<DraftState> {
  // A new use needs an id only as its key on the screen.
  let usesAdded = 0;
  const nextId = (): string => `new-${++usesAdded}`;

  // Keyed by treatment name. Selecting the treatment again restores its doses, times and ratings.
  const deselectedUses = new Map<string, TreatmentDraft[]>();

  function restoreOrCreateUses(name: string, dose: string | null): TreatmentDraft[] {
    const restoredUses = deselectedUses.get(name);
    deselectedUses.delete(name);
    return restoredUses ?? [{ ...newTreatmentDraft(name, dose), id: nextId() }];
  }

  return createStore<DraftState>((set, get) => {
    function selectName(kind: ItemKind, name: string, dose: string | null): void {
      const { draft, typed, touched } = get();
      const uses = kind === 'treatment' ? restoreOrCreateUses(name, dose) : [];
      set({
        draft: addName(draft, kind, name, uses),
        typed: { ...typed, [kind]: '' },
        touched: { ...touched, [kind]: [...new Set([...touched[kind], name])] },
      });
    }

    function deselectName(kind: ItemKind, name: string): void {
      const { draft } = get();
      const uses = draft.treatments.filter((use) => use.name === name);
      if (kind === 'treatment' && uses.length > 0) deselectedUses.set(name, uses);
      set({ draft: withoutName(draft, kind, name) });
    }

    const replaceUse = (index: number, replace: (use: TreatmentDraft) => TreatmentDraft[]): void =>
      set(({ draft }) => ({
        draft: {
          ...draft,
          treatments: draft.treatments.flatMap((use, at) => (at === index ? replace(use) : use)),
        },
      }));

    return {
      draft: initial,
      typed: forEachKind(() => ''),
      touched: forEachKind((kind) => namesOn(initial, kind)),
      actions: {
        change: (fields) => set(({ draft }) => ({ draft: { ...draft, ...fields } })),
        type: (kind, text) => set(({ typed }) => ({ typed: { ...typed, [kind]: text } })),
        select: selectName,
        deselect: deselectName,
        changeUse: (index, fields) => replaceUse(index, (use) => [{ ...use, ...fields }]),
        repeatUse: (index) =>
          replaceUse(index, (use) => [
            use,
            { ...newTreatmentDraft(use.name, use.dose), id: nextId() },
          ]),
        removeUse: (index) => replaceUse(index, () => []),
      },
    };
  });
}
