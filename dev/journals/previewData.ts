import type { JournalStore } from '../../src/data/JournalStore';
import { newTreatmentDraft } from '../../src/domain/drafts';
import { sameNameAs } from '../../src/domain/names';
import type { AttackDraft, Helped, Instant, TreatmentType } from '../../src/types/journal';

export interface PreviewTreatment {
  name: string;
  dose?: string | null;
  takenAt?: string | null;
  helped?: Helped;
}

export interface PreviewAttack extends Partial<
  Pick<AttackDraft, 'locations' | 'triggers' | 'symptoms' | 'notes'>
> {
  start: string;
  end?: string | null;
  severity: number;
  treatments?: PreviewTreatment[];
}

/** A journal as JSON, with times in ISO 8601. */
export interface PreviewData {
  attacks: PreviewAttack[];
  treatmentTypes?: Record<string, TreatmentType | null>;
}

const parseTime = (text?: string | null): Instant | null => (text ? Date.parse(text) : null);

function toDraft({ start, end, treatments = [], ...fields }: PreviewAttack): AttackDraft {
  return {
    locations: [],
    triggers: [],
    symptoms: [],
    notes: '',
    ...fields,
    startAt: Date.parse(start),
    endAt: parseTime(end),
    treatments: treatments.map((use) => ({
      ...newTreatmentDraft(use.name, null),
      ...use,
      takenAt: parseTime(use.takenAt),
    })),
  };
}

export async function fillStore(
  store: JournalStore,
  { attacks, treatmentTypes = {} }: PreviewData,
): Promise<void> {
  for (const attack of attacks) await store.saveAttack(toDraft(attack));

  const treatments = await store.listTreatments();
  for (const [name, type] of Object.entries(treatmentTypes)) {
    const treatment = treatments.find((candidate) => sameNameAs(name)(candidate.name));
    if (treatment) await store.setTreatmentType(treatment.id, type);
  }
}
