import type { JournalStore } from '../../../src/data/JournalStore';
import { draftOf } from '../../../src/domain/drafts';
import type { AttackDraft } from '../../../src/types/journal';
import { monthPeriod } from '../../../src/utils/time';
import { buildDraft, buildTreatmentUse, parseInstant } from '../../support/builders';
import { listAllAttacks, STORES } from '../../support/stores';
import { setTimeZone } from '../../support/zones';

describe.each(STORES)('$storeName store: listing attacks', ({ setUpStore }) => {
  let store: JournalStore;
  beforeEach(async () => ({ store } = await setUpStore()));

  const saveAttackAt = (start: string, fields?: Partial<AttackDraft>) =>
    store.saveAttack(buildDraft({ startAt: parseInstant(start), ...fields }));

  describe.each([
    ['pageAttacks', () => listAllAttacks(store)],
    ['listAttacks', () => store.listAttacks('2026-03')],
    ['listAttacksTouching', () => store.listAttacksTouching(monthPeriod('2026-03'))],
  ])('order of %s', (_method, readAttacks) => {
    it('is newest start first', async () => {
      const middle = await saveAttackAt('2026-03-02 08:00');
      const newest = await saveAttackAt('2026-03-03 08:00');
      const oldest = await saveAttackAt('2026-03-01 08:00');
      expect(await readAttacks()).toEqual([newest, middle, oldest]);
    });

    it('is newest entry first for equal starts, regardless of edits', async () => {
      const first = await saveAttackAt('2026-03-02 08:00');
      const second = await saveAttackAt('2026-03-02 08:00');
      await store.saveAttack(draftOf(first));
      expect(await readAttacks()).toEqual([second, first]);
    });
  });

  describe('pageAttacks', () => {
    it.each([
      [0, [3, 2]],
      [2, [1]],
      [4, []],
    ])('returns the page of 2 at offset %i', async (offset, expectedSeverities) => {
      for (const day of [1, 2, 3]) await saveAttackAt(`2026-03-0${day} 08:00`, { severity: day });
      const page = await store.pageAttacks({ offset, limit: 2 });
      expect(page.map(({ severity }) => severity)).toEqual(expectedSeverities);
    });
  });

  describe('getFirstStart', () => {
    it('returns the earliest start, not the first entry', async () => {
      await saveAttackAt('2026-03-02 08:00');
      await saveAttackAt('2026-03-01 08:00');
      expect(await store.getFirstStart()).toBe(parseInstant('2026-03-01 08:00'));
    });
  });

  describe('listAttacks', () => {
    it('returns the attacks that start from the first to the last minute of the month', async () => {
      await saveAttackAt('2025-06-30 23:59');
      const first = await saveAttackAt('2025-07-01 00:00');
      const last = await saveAttackAt('2025-07-31 23:59');
      await saveAttackAt('2025-08-01 00:00');
      expect(await store.listAttacks('2025-07')).toEqual([last, first]);
    });

    it('filters the month by triggerId, including an ongoing attack', async () => {
      await saveAttackAt('2026-01-10 08:00', { triggers: ['Wine'] });
      await saveAttackAt('2026-02-10 08:00', { triggers: ['Heat'] });
      const match = await saveAttackAt('2026-02-11 08:00', { triggers: ['Wine'], endAt: null });
      expect(await store.listAttacks('2026-02', match.triggers[0].id)).toEqual([match]);
    });

    it('uses the local month', async () => {
      setTimeZone('America/New_York');
      const attack = await saveAttackAt('2026-01-31 20:25');
      expect(await store.listAttacks('2026-01')).toEqual([attack]);
    });

    it('moves an unchanged attack to another month when the time zone changes', async () => {
      setTimeZone('America/New_York');
      const attack = await saveAttackAt('2026-01-31 20:25');
      setTimeZone('Europe/Berlin');
      expect(await store.listAttacks('2026-01')).toEqual([]);
      expect(await store.listAttacks('2026-02')).toEqual([attack]);
    });
  });

  describe('listAttacksTouching', () => {
    const listFebruary = () => store.listAttacksTouching(monthPeriod('2026-02'));

    it.each([
      ['ends in its first minute', '2026-01-30 22:00', '2026-02-01 00:01'],
      ['starts in its last minute', '2026-02-28 23:59', '2026-03-01 08:00'],
      ['spans it', '2025-06-01 00:00', '2026-03-05 00:00'],
      ['has been ongoing since before it', '2025-06-01 00:00', null],
    ])('includes an attack that %s', async (_description, start, end) => {
      const attack = await saveAttackAt(start, { endAt: end === null ? null : parseInstant(end) });
      expect(await listFebruary()).toEqual([attack]);
    });

    it.each([
      ['ends at period.from', '2026-01-30 22:00', '2026-02-01 00:00'],
      ['starts at period.to', '2026-03-01 00:00', '2026-03-01 08:00'],
      ['is ongoing from period.to', '2026-03-01 00:00', null],
    ])('excludes an attack that %s', async (_description, start, end) => {
      await saveAttackAt(start, { endAt: end === null ? null : parseInstant(end) });
      expect(await listFebruary()).toEqual([]);
    });

    it.each([
      ['2026-01-31 23:59', 0],
      ['2026-02-01 00:00', 1],
      ['2026-02-28 23:59', 1],
      ['2026-03-01 00:00', 0],
    ])('for a January attack with a dose at %s, returns %i', async (doseTime, expectedCount) => {
      const use = buildTreatmentUse('Tea', { takenAt: parseInstant(doseTime) });
      await saveAttackAt('2026-01-05 08:00', { treatments: [use] });
      expect(await listFebruary()).toHaveLength(expectedCount);
    });

    it('returns an attack once if it and its doses are in the period', async () => {
      const use = buildTreatmentUse('Tea');
      await saveAttackAt('2026-02-05 08:00', { treatments: [use, use] });
      expect(await listFebruary()).toHaveLength(1);
    });

    it('dates a use without takenAt by the edited start', async () => {
      const attack = await saveAttackAt('2026-02-28 23:00', {
        treatments: [buildTreatmentUse('Tea')],
      });
      await store.saveAttack({ ...draftOf(attack), startAt: parseInstant('2026-03-01 00:00') });
      expect(await listFebruary()).toEqual([]);
    });
  });
});
