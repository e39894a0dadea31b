import { integer, sample, shuffledSubarray } from 'fast-check';
import type { JournalStore } from '../../../src/data/JournalStore';
import { draftOf } from '../../../src/domain/drafts';
import type { Attack } from '../../../src/types/journal';
import { buildDraft, buildTreatmentUse } from '../../support/builders';
import { seed } from '../../support/properties';
import type { SqlJsFile } from '../../support/sqlJs';
import { setUpSqliteStore } from '../../support/stores';

// Stale copies appear only when SQLite rebalances pages. The journal therefore spans many pages,
// has text of random lengths, and is changed in random order.
const ATTACK_COUNT = 120;
const MARKER_PATTERN = /zq\d{5}x/g;
const MARKER_LENGTH = 8;
const LENGTH_PERCENTAGES = sample(integer({ min: 1, max: 100 }), {
  seed,
  numRuns: 997,
  unbiased: true,
});

let markerCount = 0;

/** Builds text that repeats a unique marker. It is lower case, so derived keys contain it too. */
function buildMarkedText(maxLength: number): string {
  markerCount += 1;
  const percentage = LENGTH_PERCENTAGES[markerCount % LENGTH_PERCENTAGES.length];
  const repeatCount = Math.ceil((maxLength * percentage) / 100 / MARKER_LENGTH);
  return `zq${String(markerCount).padStart(5, '0')}x`.repeat(repeatCount);
}

function extractMarkers(value: unknown): string[] {
  const markers = JSON.stringify(value).match(MARKER_PATTERN);
  if (!markers) throw new Error(`No marker in ${JSON.stringify(value)}`);
  return [...new Set(markers)];
}

/** Returns the markers of `value` that occur in the bytes of `file`. */
function findMarkersInFile(file: SqlJsFile, value: unknown): string[] {
  const fileBytes = Buffer.from(file.bytes());
  return extractMarkers(value).filter((marker) => fileBytes.includes(marker));
}

describe('the journal file', () => {
  let journalBytes: Uint8Array;
  let attacks: Attack[];
  let mergeTargetId: string;
  let store: JournalStore;
  let file: SqlJsFile;

  beforeAll(async () => {
    ({ store, file } = await setUpSqliteStore());
    const savedAttacks: Attack[] = [];
    for (let index = 0; index < ATTACK_COUNT; index += 1) {
      const draft = buildDraft({
        triggers: [buildMarkedText(40)],
        symptoms: [buildMarkedText(40)],
        treatments: [buildTreatmentUse(buildMarkedText(40), { dose: buildMarkedText(40) })],
        // Every tenth note is long enough to need an overflow page.
        notes: index % 10 === 0 ? '痛'.repeat(1400) + buildMarkedText(600) : buildMarkedText(400),
      });
      savedAttacks.push(await store.saveAttack(draft));
    }
    mergeTargetId = (await store.saveAttack(buildDraft({ triggers: ['Wine'] }))).triggers[0].id;
    [attacks] = sample(shuffledSubarray(savedAttacks, { minLength: ATTACK_COUNT }), {
      seed,
      numRuns: 1,
    });
    journalBytes = file.bytes();
  });

  beforeEach(async () => {
    ({ store, file } = await setUpSqliteStore(journalBytes));
  });

  it('contains every marker before anything is deleted', () => {
    expect(findMarkersInFile(file, attacks)).toEqual(extractMarkers(attacks));
  });

  // Each function changes one attack or its items, and returns the text that it removed.
  it.each<[string, (attack: Attack) => Promise<unknown>]>([
    [
      'the notes and doses of a deleted attack',
      async (attack) => {
        await store.deleteAttack(attack.id);
        return [attack.notes, attack.treatments[0].dose];
      },
    ],
    [
      'the previous text of edited notes',
      async (attack) => {
        await store.saveAttack({ ...draftOf(attack), notes: buildMarkedText(800) });
        return attack.notes;
      },
    ],
    [
      'notes that were edited twice, which compacts their table',
      async (attack) => {
        const intermediateNotes = buildMarkedText(400);
        await store.saveAttack({ ...draftOf(attack), notes: intermediateNotes });
        await store.saveAttack({ ...draftOf(attack), notes: buildMarkedText(400) });
        return [attack.notes, intermediateNotes];
      },
    ],
    [
      'cleared notes',
      async (attack) => {
        await store.saveAttack({ ...draftOf(attack), notes: '' });
        return attack.notes;
      },
    ],
    [
      'the previous text of an edited dose',
      async (attack) => {
        const [use] = draftOf(attack).treatments;
        await store.saveAttack({
          ...draftOf(attack),
          treatments: [{ ...use, dose: buildMarkedText(40) }],
        });
        return use.dose;
      },
    ],
    [
      'the name and dose of an undone use',
      async ({ treatments: [use] }) => {
        await store.undoTreatmentUse({ useId: use.id, newTreatmentId: use.treatmentId });
        return [use.name, use.dose];
      },
    ],
    [
      'the name of a deleted symptom',
      async ({ symptoms: [symptom] }) => {
        await store.deleteItem('symptom', symptom.id);
        return symptom.name;
      },
    ],
    [
      'the name and doses of a deleted treatment',
      async ({ treatments: [use] }) => {
        await store.deleteItem('treatment', use.treatmentId);
        return [use.name, use.dose];
      },
    ],
    [
      'the previous name of a renamed trigger',
      async ({ triggers: [trigger] }) => {
        await store.renameItem('trigger', trigger.id, buildMarkedText(40));
        return trigger.name;
      },
    ],
    [
      'the name of a merged trigger',
      async ({ triggers: [trigger] }) => {
        await store.mergeItems('trigger', trigger.id, mergeTargetId);
        return trigger.name;
      },
    ],
  ])('contains no copy of %s', async (_description, removeText) => {
    const leakedMarkers: string[] = [];
    for (const attack of attacks) {
      const removedText = await removeText(attack);
      leakedMarkers.push(...findMarkersInFile(file, removedText));
    }
    expect(leakedMarkers).toEqual([]);
  });

  // A resized row would make SQLite rebalance the table's pages.
  it.each([
    ['notes', 'notes'],
    ['notes', 'search_key'],
    ['names', 'name'],
    ['names', 'name_key'],
    ['names', 'search_key'],
    ['doses', 'dose'],
  ])('keeps the byte length of an erased %s.%s', async (table, column) => {
    const readByteLengths = () => file.query(`SELECT octet_length(${column}) FROM ${table}`);
    const attack = await store.saveAttack(
      buildDraft({ notes: '頭痛', treatments: [buildTreatmentUse('Чай', { dose: '5 µg' })] }),
    );
    const expectedLengths = readByteLengths();
    await store.deleteAttack(attack.id);
    await store.deleteItem('treatment', attack.treatments[0].treatmentId);
    expect(readByteLengths()).toEqual(expectedLengths);
  });

  it('contains no text after deleteAll', async () => {
    await store.deleteAll();
    expect(findMarkersInFile(file, attacks)).toEqual([]);
  });

  it('contains no text after deleteAll when VACUUM fails', async () => {
    file.failWhen((sql) => sql === 'VACUUM');
    await store.deleteAll();
    expect(findMarkersInFile(file, attacks)).toEqual([]);
  });

  it('shrinks to the size of a new journal after deleteAll', async () => {
    await store.deleteAll();
    expect(file.bytes()).toHaveLength((await setUpSqliteStore()).file.bytes().length);
  });
});
