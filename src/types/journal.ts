/** Milliseconds since the epoch. */
export type Instant = number;

/** A local calendar month, `YYYY-MM`. */
export type Month = string;

/** Includes `from` and excludes `to`. */
export interface Period {
  from: Instant;
  to: Instant;
}

export type PainLocation =
  | 'left'
  | 'right'
  | 'both_sides'
  | 'forehead'
  | 'behind_eyes'
  | 'temples'
  | 'back_of_head'
  | 'neck';

export type Helped = 'yes' | 'partly' | 'no' | 'unknown';

export type TreatmentType =
  | 'simple_painkiller'
  | 'combination_painkiller'
  | 'triptan'
  | 'ergot'
  | 'opioid'
  | 'other_medicine'
  | 'not_medicine';

/** The personal lists whose items an attack either has or hasn't. */
export type TagKind = 'trigger' | 'symptom';

export type ItemKind = TagKind | 'treatment';

export interface ItemRef {
  id: string;
  name: string;
}

/** An entry in one of the personal lists. */
export interface Item extends ItemRef {
  hidden: boolean;
  useCount: number;
  createdAt: Instant;
}

export type Trigger = Item;

export type Symptom = Item;

export interface Treatment extends Item {
  type: TreatmentType | null;
  /** The dose of the latest use that has one. */
  lastDose: string | null;
}

/** One use of a treatment, read together with that treatment's name and type. */
export interface AttackTreatment {
  id: string;
  attackId: string;
  treatmentId: string;
  name: string;
  type: TreatmentType | null;
  dose: string | null;
  takenAt: Instant | null;
  helped: Helped;
}

export interface AttackTimes {
  startAt: Instant;
  /** Null while the attack is ongoing. */
  endAt: Instant | null;
}

interface AttackFields extends AttackTimes {
  severity: number;
  locations: PainLocation[];
  notes: string;
}

export interface Attack extends AttackFields {
  id: string;
  triggers: ItemRef[];
  symptoms: ItemRef[];
  treatments: AttackTreatment[];
  createdAt: Instant;
  updatedAt: Instant;
}

export interface TreatmentDraft extends Pick<
  AttackTreatment,
  'name' | 'dose' | 'takenAt' | 'helped'
> {
  /** The stored use that this one edits. Any other id is replaced when it is saved. */
  id?: string;
}

/** An attack to save. It names its items, and the store finds or creates them. */
export interface AttackDraft extends AttackFields {
  /** The attack to edit; absent for a new one. */
  id?: string;
  triggers: string[];
  symptoms: string[];
  treatments: TreatmentDraft[];
}
