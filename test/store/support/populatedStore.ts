import { buildDraft, buildTreatmentUse } from '../../support/builders';
import { setUpSqliteStore } from '../../support/stores';

/** Opens a SQLite store with one ended and one ongoing attack, and a row in every table. */
export async function setUpPopulatedStore() {
  const { clock, file, store } = await setUpSqliteStore();
  const draft = buildDraft({
    endAt: null,
    triggers: ['Wine', 'Red wine'],
    symptoms: ['Aura', 'Nausea'],
    treatments: [
      buildTreatmentUse('Imigran', { dose: '50 mg' }),
      buildTreatmentUse('Blue tablets'),
    ],
    notes: 'Woke with it',
  });
  const firstAttack = await store.saveAttack(draft);
  await store.endAttack(firstAttack.id, clock.now());
  const endedAttack = { ...firstAttack, endAt: clock.now() };
  const ongoingAttack = await store.saveAttack({ ...draft, triggers: ['Red wine'] });
  return { clock, file, store, endedAttack, ongoingAttack };
}

export type PopulatedStore = Awaited<ReturnType<typeof setUpPopulatedStore>>;
