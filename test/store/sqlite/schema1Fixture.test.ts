import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { JournalStore } from '../../../src/data/JournalStore';
import { MIGRATIONS } from '../../../src/data/sqlite/migrations';
import { monthPeriod } from '../../../src/utils/time';
import { buildDraft, parseInstant } from '../../support/builders';
import { createSqlJsFile, type SqlJsFile } from '../../support/sqlJs';
import { listAllAttacks, setUpSqliteStore } from '../../support/stores';
import { findViolatedInvariants } from '../support/invariants';

const FIXTURE_SQL = readFileSync(join(__dirname, '../fixtures/schema1.sql'), 'utf8').replaceAll(
  '\r\n',
  '\n',
);

const formatId = (index: number) => `id${String(index).padStart(19, '0')}`;

const ENDED_ATTACK_ID = formatId(1);
const CREATED_AT = parseInstant('2026-01-31 09:00Z');

async function createFileFromSql(sql: string): Promise<SqlJsFile> {
  const file = await createSqlJsFile();
  await (await file.connect()).execAsync(sql);
  return file;
}

async function readSchemaCreatedBy(sql: string): Promise<string[]> {
  const file = await createFileFromSql(sql);
  return file
    .query('SELECT sql FROM sqlite_schema ORDER BY name')
    .map((row) => String(row.sql).replace(/\s+/g, ' '));
}

it('migration 1 creates exactly the schema of the fixture', async () => {
  expect(await readSchemaCreatedBy(MIGRATIONS[0])).toEqual(await readSchemaCreatedBy(FIXTURE_SQL));
});

describe('a store opened on the schema 1 fixture', () => {
  let store: JournalStore;
  let file: SqlJsFile;

  beforeEach(async () => {
    ({ store, file } = await setUpSqliteStore((await createFileFromSql(FIXTURE_SQL)).bytes()));
  });

  it('satisfies every invariant', () => {
    expect(findViolatedInvariants(file)).toEqual([]);
  });

  it('reads the ended attack', async () => {
    const sumatriptan = {
      attackId: ENDED_ATTACK_ID,
      treatmentId: formatId(10),
      name: 'Sumatriptan',
      type: 'triptan',
    };
    const withoutDetails = { attackId: ENDED_ATTACK_ID, dose: null, takenAt: null };
    expect(await store.getJustEnded()).toEqual({
      id: ENDED_ATTACK_ID,
      startAt: parseInstant('2026-01-30 22:00Z'),
      endAt: parseInstant('2026-01-31 18:00Z'),
      severity: 10,
      locations: [
        'left',
        'right',
        'both_sides',
        'forehead',
        'behind_eyes',
        'temples',
        'back_of_head',
        'neck',
      ],
      triggers: [
        { id: formatId(2), name: 'Übermüdung' },
        { id: formatId(3), name: 'Stress' },
      ],
      symptoms: [
        { id: formatId(6), name: 'Nausea' },
        { id: formatId(7), name: 'Aura' },
      ],
      treatments: [
        {
          ...sumatriptan,
          id: formatId(11),
          dose: '50 mg',
          takenAt: parseInstant('2026-01-30 22:30Z'),
          helped: 'partly',
        },
        {
          ...sumatriptan,
          id: formatId(12),
          dose: '100 mg',
          takenAt: parseInstant('2026-02-01 06:00Z'),
          helped: 'yes',
        },
        {
          ...withoutDetails,
          id: formatId(14),
          treatmentId: formatId(13),
          name: 'Blue tablets',
          type: null,
          helped: 'no',
        },
        {
          ...withoutDetails,
          id: formatId(16),
          treatmentId: formatId(15),
          name: 'Cold pack',
          type: 'not_medicine',
          helped: 'unknown',
        },
      ],
      notes: "Café, 100% awful.\n\tDidn't sleep 🤕",
      createdAt: CREATED_AT,
      updatedAt: parseInstant('2026-01-31 18:05Z'),
    });
  });

  it('reads the ongoing attack', async () => {
    expect(await store.getOngoing()).toEqual({
      id: formatId(30),
      startAt: parseInstant('2026-03-15 10:00Z'),
      endAt: null,
      severity: 1,
      locations: [],
      triggers: [{ id: formatId(3), name: 'Stress' }],
      symptoms: [],
      treatments: [],
      notes: '',
      createdAt: parseInstant('2026-03-15 10:05Z'),
      updatedAt: parseInstant('2026-03-15 10:05Z'),
    });
  });

  it('reads the triggers', async () => {
    expect(await store.listTriggers()).toMatchObject([
      { name: 'Stress', useCount: 2, hidden: false, createdAt: CREATED_AT },
      { name: 'Übermüdung', useCount: 1, hidden: false, createdAt: CREATED_AT },
      { name: 'Wine', useCount: 0, hidden: true, createdAt: CREATED_AT },
    ]);
  });

  it('reads the symptoms', async () => {
    expect(await store.listSymptoms()).toMatchObject([
      { name: 'Aura', useCount: 1, hidden: true, createdAt: CREATED_AT },
      { name: 'Nausea', useCount: 1, hidden: false, createdAt: CREATED_AT },
    ]);
  });

  it('reads the treatments', async () => {
    expect(await store.listTreatments()).toMatchObject([
      { name: 'Sumatriptan', useCount: 2, type: 'triptan', lastDose: '100 mg' },
      { name: 'Blue tablets', useCount: 1, type: null, lastDose: null },
      { name: 'Cold pack', useCount: 1, type: 'not_medicine', createdAt: CREATED_AT },
      { name: 'Codeine', useCount: 0, type: 'opioid', hidden: true },
      { name: 'Ergotamine', useCount: 0, type: 'ergot', hidden: false },
      { name: 'Excedrin', useCount: 0, type: 'combination_painkiller' },
      { name: 'Ibuprofen', useCount: 0, type: 'simple_painkiller' },
      { name: 'Rimegepant', useCount: 0, type: 'other_medicine' },
    ]);
  });

  it('matches a stored name_key', async () => {
    const { triggers } = await store.saveAttack(buildDraft({ triggers: ['ÜBERMÜDUNG'] }));
    expect(triggers).toEqual([{ id: formatId(2), name: 'Übermüdung' }]);
  });

  it.each(['CAFÉ', 'Übermüdung'])('matches a stored search_key for %j', async (query) => {
    expect(await listAllAttacks(store, query)).toMatchObject([{ id: ENDED_ATTACK_ID }]);
  });

  it('matches a stored dated_at', async () => {
    const attacks = await store.listAttacksTouching(monthPeriod('2026-02'));
    expect(attacks).toMatchObject([{ id: ENDED_ATTACK_ID }]);
  });
});
