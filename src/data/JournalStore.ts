import type {
  Attack,
  AttackDraft,
  Helped,
  Instant,
  ItemKind,
  Month,
  Period,
  Symptom,
  Treatment,
  TreatmentDraft,
  TreatmentType,
  Trigger,
} from '../types/journal';

export interface PageRequest {
  offset: number;
  limit: number;
  /** Each word must be in the notes or in a name on the attack, whatever its case and accents. */
  search?: string;
}

/** What it takes to undo `addTreatmentUse`. */
export interface AddedUse {
  useId: string;
  /** The id of the treatment created for this use, or null if the treatment already existed. */
  newTreatmentId: string | null;
}

/** Attacks are listed by start, newest first, and then newest entry first. Items by use, then name. */
export interface JournalReads {
  /** The attacks that start in the local month. */
  listAttacks(month: Month, triggerId?: string): Promise<Attack[]>;
  /** The attacks that overlap the period or have a dose in it. An ongoing one has no end. */
  listAttacksTouching(period: Period): Promise<Attack[]>;
  pageAttacks(request: PageRequest): Promise<Attack[]>;
  getAttack(id: string): Promise<Attack | null>;
  getOngoing(): Promise<Attack | null>;
  /** The attack last ended by `endAttack`, until it is dismissed, reopened or deleted. */
  getJustEnded(): Promise<Attack | null>;
  getFirstStart(): Promise<Instant | null>;
  listTriggers(): Promise<Trigger[]>;
  listSymptoms(): Promise<Symptom[]>;
  listTreatments(): Promise<Treatment[]>;
  countAttacksWith(kind: ItemKind, id: string): Promise<number>;
}

/** Each call is stored whole or not at all. */
export interface JournalWrites {
  saveAttack(draft: AttackDraft): Promise<Attack>;
  /** Ends at `at`, or a minute after the start if that is later. An ended attack keeps its end. */
  endAttack(id: string, at: Instant): Promise<void>;
  /** Moves the end, or takes it back with null. */
  setEnd(id: string, endAt: Instant | null): Promise<void>;
  /** Moves the stored severity by `step`, stopping at the ends of the scale. */
  stepSeverity(id: string, step: number): Promise<void>;
  dismissJustEnded(): Promise<void>;
  deleteAttack(id: string): Promise<void>;

  addTreatmentUse(attackId: string, use: TreatmentDraft): Promise<AddedUse>;
  /** Removes the use, and its treatment too if that was new and has no other use. */
  undoTreatmentUse(added: AddedUse): Promise<void>;
  rateTreatmentUse(useId: string, helped: Helped): Promise<void>;

  /** A treatment without a type takes the type of its new name, if that is well known. */
  renameItem(kind: ItemKind, id: string, name: string): Promise<void>;
  hideItem(kind: ItemKind, id: string, hidden: boolean): Promise<void>;
  setTreatmentType(id: string, type: TreatmentType | null): Promise<void>;
  mergeItems(kind: ItemKind, fromId: string, intoId: string): Promise<void>;
  deleteItem(kind: ItemKind, id: string): Promise<void>;

  deleteAll(): Promise<void>;
}

/**
 * The only way to the journal. Calls take effect in the order in which they are made, and reject
 * with a `JournalError`. Removing what is already gone succeeds; changing it is `not_found`.
 */
export type JournalStore = JournalReads & JournalWrites;

/** What a store is given, so that it reaches for neither itself. */
export interface StoreSources {
  now: () => Instant;
  newId: () => string;
}
