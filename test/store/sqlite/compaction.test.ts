import type { JournalStore } from '../../../src/data/JournalStore';
import { COMPACTION_INTERVAL } from '../../../src/data/sqlite/textWrites';
import { draftOf } from '../../../src/domain/drafts';
import type { Attack } from '../../../src/types/journal';
import { buildDraft, buildTreatmentUse } from '../../support/builders';
import type { SqlJsFile } from '../../support/sqlJs';
import { listAllAttacks, readSnapshot, setUpSqliteStore } from '../../support/stores';
import { findViolatedInvariants } from '../support/invariants';
import { setUpPopulatedStore } from '../support/populatedStore';

type ReplaceText = (store: JournalStore, attack: Attack, text: string) => Promise<unknown>;

const EDIT_COUNT = 2.5 * COMPACTION_INTERVAL;

describe.each<[string, ReplaceText]>([
  ['notes', (store, attack, notes) => store.saveAttack({ ...draftOf(attack), notes })],
  ['names', (store, attack, name) => store.renameItem('trigger', attack.triggers[0].id, name)],
  [
    'doses',
    (store, attack, dose) =>
      store.saveAttack({ ...draftOf(attack), treatments: [buildTreatmentUse('Tea', { dose })] }),
  ],
])(`the %s table during ${EDIT_COUNT} edits of one text`, (table, replaceText) => {
  let store: JournalStore;
  let file: SqlJsFile;
  let uneditedAttack: Attack;
  let maxRowCount = 0;

  beforeAll(async () => {
    ({ store, file } = await setUpSqliteStore());
    // Numeric-looking text would be corrupted if compaction applied a column affinity.
    uneditedAttack = await store.saveAttack(
      buildDraft({
        triggers: ['007'],
        treatments: [buildTreatmentUse('Tea', { dose: '2.50' })],
        notes: '1e3',
      }),
    );
    const editedAttack = await store.saveAttack(buildDraft({ triggers: ['Wine'] }));
    for (let index = 0; index < EDIT_COUNT; index += 1) {
      await replaceText(store, editedAttack, `Edit ${index}`);
      maxRowCount = Math.max(maxRowCount, file.query(`SELECT 1 FROM ${table}`).length);
    }
  });

  it('never exceeds its live rows plus COMPACTION_INTERVAL', () => {
    const maxLiveRowCount = 3;
    expect(maxRowCount).toBeLessThanOrEqual(maxLiveRowCount + COMPACTION_INTERVAL);
  });

  it('preserves the text of another attack', async () => {
    expect(await store.getAttack(uneditedAttack.id)).toEqual(uneditedAttack);
  });

  it('keeps exactly one reference to each live row', () => {
    expect(findViolatedInvariants(file)).toEqual([]);
  });
});

describe('query plans', () => {
  it('access text tables only by id, so erased rows are never scanned', async () => {
    const { store, file } = await setUpPopulatedStore();
    await readSnapshot(store);
    await listAllAttacks(store, 'wine');

    const textTableSteps = file.statements
      .filter((sql) => sql.trimStart().startsWith('SELECT'))
      .flatMap((sql) => file.query(`EXPLAIN QUERY PLAN ${sql}`))
      .map(({ detail }) => String(detail))
      .filter((step) => /^(SCAN|SEARCH) (notes|names|doses)\b/.test(step));

    expect(textTableSteps).not.toEqual([]);
    expect(textTableSteps.filter((step) => !step.includes('(rowid=?)'))).toEqual([]);
  });
});
