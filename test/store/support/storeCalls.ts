import * as fc from 'fast-check';
import type { JournalStore } from '../../../src/data/JournalStore';
import { draftOf } from '../../../src/domain/drafts';
import { DAY, monthOf } from '../../../src/utils/time';
import { buildAttack } from '../../support/builders';
import { ITEM_KINDS, type readSnapshot } from '../../support/stores';
import {
  draftArbitrary,
  helpedArbitrary,
  instantArbitrary,
  nameArbitrary,
  useArbitrary,
} from './arbitraries';

type Snapshot = Awaited<ReturnType<typeof readSnapshot>>;

// The stores generate different ids, so a call identifies records by their index in a snapshot.
const inputArbitrary = fc.record({
  index: fc.nat(30),
  otherIndex: fc.nat(30),
  kind: fc.constantFrom(...ITEM_KINDS),
  draft: draftArbitrary,
  use: useArbitrary,
  name: nameArbitrary,
  instant: instantArbitrary,
  helped: helpedArbitrary,
  flag: fc.boolean(),
});

type Input = typeof inputArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickId(records: readonly { id: string }[], index: number): string {
  return records[index % records.length]?.id ?? 'unknown';
}

function resolveArguments(input: Input, snapshot: Snapshot) {
  const { attacks } = snapshot;
  const items = snapshot[`${input.kind}s`];
  const uses = attacks.flatMap((attack) => attack.treatments);
  return {
    ...input,
    attack: attacks[input.index % attacks.length] ?? buildAttack({ id: 'unknown' }),
    itemId: pickId(items, input.index),
    otherItemId: pickId(items, input.otherIndex),
    triggerId: pickId(snapshot.triggers, input.index),
    treatmentId: pickId(snapshot.treatments, input.otherIndex),
    useId: pickId(uses, input.index),
  };
}

type Invoke = (store: JournalStore, args: ReturnType<typeof resolveArguments>) => Promise<unknown>;

const CALLS: Record<keyof JournalStore | 'replaceAttack' | 'moveAttack', Invoke> = {
  listAttacks: (store, { instant, flag, triggerId }) =>
    store.listAttacks(monthOf(instant), flag ? triggerId : undefined),
  listAttacksTouching: (store, { instant }) =>
    store.listAttacksTouching({ from: instant, to: instant + DAY }),
  pageAttacks: (store, { index, name }) =>
    store.pageAttacks({ offset: index % 2, limit: 3, search: name }),
  getAttack: (store, { attack }) => store.getAttack(attack.id),
  getOngoing: (store) => store.getOngoing(),
  getJustEnded: (store) => store.getJustEnded(),
  getFirstStart: (store) => store.getFirstStart(),
  listTriggers: (store) => store.listTriggers(),
  listSymptoms: (store) => store.listSymptoms(),
  listTreatments: (store) => store.listTreatments(),
  countAttacksWith: (store, { kind, itemId }) => store.countAttacksWith(kind, itemId),
  saveAttack: (store, { draft }) => store.saveAttack(draft),
  replaceAttack: (store, { attack, draft }) => store.saveAttack({ ...draft, id: attack.id }),
  moveAttack: (store, { attack, draft: { startAt, endAt } }) =>
    store.saveAttack({ ...draftOf(attack), startAt, endAt }),
  endAttack: (store, { attack, instant }) => store.endAttack(attack.id, instant),
  setEnd: (store, { attack, flag, instant }) => store.setEnd(attack.id, flag ? instant : null),
  stepSeverity: (store, { attack, flag }) => store.stepSeverity(attack.id, flag ? 3 : -3),
  dismissJustEnded: (store) => store.dismissJustEnded(),
  deleteAttack: (store, { attack }) => store.deleteAttack(attack.id),
  addTreatmentUse: (store, { attack, use }) => store.addTreatmentUse(attack.id, use),
  undoTreatmentUse: (store, { useId, flag, treatmentId }) =>
    store.undoTreatmentUse({ useId, newTreatmentId: flag ? treatmentId : null }),
  rateTreatmentUse: (store, { useId, helped }) => store.rateTreatmentUse(useId, helped),
  renameItem: (store, { kind, itemId, name }) => store.renameItem(kind, itemId, name),
  hideItem: (store, { kind, itemId, flag }) => store.hideItem(kind, itemId, flag),
  setTreatmentType: (store, { treatmentId, flag }) =>
    store.setTreatmentType(treatmentId, flag ? 'opioid' : null),
  mergeItems: (store, { kind, itemId, otherItemId }) => store.mergeItems(kind, itemId, otherItemId),
  deleteItem: (store, { kind, itemId }) => store.deleteItem(kind, itemId),
  deleteAll: (store) => store.deleteAll(),
};

const CALL_NAMES = Object.keys(CALLS) as (keyof typeof CALLS)[];

export interface StoreCall {
  name: keyof typeof CALLS;
  input: Input;
}

/** Any store call. saveAttack has extra weight, so that the journal grows between deletes. */
export const storeCallArbitrary: fc.Arbitrary<StoreCall> = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constant('saveAttack'), weight: 1 },
    { arbitrary: fc.noBias(fc.constantFrom(...CALL_NAMES)), weight: 4 },
  ),
  input: inputArbitrary,
});

/** Runs `call` on `store`, resolving its record indices against `snapshot`. */
export function runStoreCall(store: JournalStore, snapshot: Snapshot, call: StoreCall) {
  return CALLS[call.name](store, resolveArguments(call.input, snapshot));
}
