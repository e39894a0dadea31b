import type { JournalStore } from '../../../src/data/JournalStore';
import { draftOf } from '../../../src/domain/drafts';
import type { Attack } from '../../../src/types/journal';
import { HOUR, MINUTE } from '../../../src/utils/time';
import { buildDraft } from '../../support/builders';
import { getErrorCode, reloadAttack, STORES, type Clock } from '../../support/stores';

describe.each(STORES)('$storeName store: the ongoing attack', ({ setUpStore }) => {
  let store: JournalStore;
  let clock: Clock;
  let attack: Attack;
  let endedAttack: Attack;

  beforeEach(async () => {
    ({ store, clock } = await setUpStore());
    endedAttack = await store.saveAttack(buildDraft());
    attack = await store.saveAttack(buildDraft({ startAt: clock.now(), endAt: null }));
    clock.advance(2 * HOUR);
  });

  describe('getOngoing', () => {
    it('returns the attack without an end', async () => {
      expect(await store.getOngoing()).toEqual(attack);
    });

    it('returns the attack after an edit that sets no end', async () => {
      await store.saveAttack({ ...draftOf(attack), severity: 8 });
      expect(await store.getOngoing()).toMatchObject({ id: attack.id, severity: 8 });
    });

    it('returns null after the attack ends', async () => {
      await store.endAttack(attack.id, clock.now());
      expect(await store.getOngoing()).toBeNull();
    });
  });

  it.each<[string, () => Promise<unknown>]>([
    ['a new attack', () => store.saveAttack(buildDraft({ endAt: null }))],
    ['an edit', () => store.saveAttack({ ...draftOf(endedAttack), endAt: null })],
    ['setEnd', () => store.setEnd(endedAttack.id, null)],
  ])('rejects a second ongoing attack from %s', async (_description, applyChange) => {
    expect(await getErrorCode(applyChange())).toBe('invalid');
  });

  describe('endAttack', () => {
    it('floors the end to the minute', async () => {
      await store.endAttack(attack.id, clock.now() + 59_000);
      expect(await reloadAttack(store, attack)).toEqual({
        ...attack,
        endAt: clock.now(),
        updatedAt: clock.now(),
      });
    });

    it.each([
      ["within the start's minute", 30_000],
      ['4 minutes before the start', -4 * MINUTE],
    ])('records one minute when called %s', async (_description, offset) => {
      await store.endAttack(attack.id, attack.startAt + offset);
      expect((await reloadAttack(store, attack)).endAt).toBe(attack.startAt + MINUTE);
    });

    it('does not change an ended attack', async () => {
      await store.endAttack(endedAttack.id, clock.now());
      expect(await reloadAttack(store, endedAttack)).toEqual(endedAttack);
    });
  });

  describe('setEnd', () => {
    it('moves the end, floored to the minute', async () => {
      const endAt = endedAttack.startAt + MINUTE;
      await store.setEnd(endedAttack.id, endAt + 1);
      expect(await reloadAttack(store, endedAttack)).toEqual({
        ...endedAttack,
        endAt,
        updatedAt: clock.now(),
      });
    });

    it("rejects an end within the start's minute", async () => {
      expect(await getErrorCode(store.setEnd(attack.id, attack.startAt + 1))).toBe('invalid');
    });

    it('reopens an attack when given null', async () => {
      await store.endAttack(attack.id, clock.now());
      await store.setEnd(attack.id, null);
      expect(await store.getOngoing()).toMatchObject({ id: attack.id });
    });
  });

  describe('stepSeverity', () => {
    it.each([
      [1, 6],
      [-1, 4],
      [20, 10],
      [-20, 1],
    ])('moves severity 5 by %i to %i', async (step, severity) => {
      await store.stepSeverity(attack.id, step);
      expect(await store.getOngoing()).toEqual({ ...attack, severity, updatedAt: clock.now() });
    });
  });

  describe('getJustEnded', () => {
    it('ignores an end set by saveAttack', async () => {
      await store.saveAttack({ ...draftOf(attack), endAt: clock.now() });
      expect(await store.getJustEnded()).toBeNull();
    });

    describe('after endAttack', () => {
      beforeEach(() => store.endAttack(attack.id, clock.now()));

      it.each<[string, () => Promise<unknown>]>([
        ['its end moves', () => store.setEnd(attack.id, attack.startAt + HOUR)],
        ['another attack starts', () => store.saveAttack(buildDraft({ endAt: null }))],
      ])('still returns the attack after %s', async (_description, applyChange) => {
        await applyChange();
        expect(await store.getJustEnded()).toEqual(await reloadAttack(store, attack));
      });

      it('returns the attack that was ended last', async () => {
        const nextAttack = await store.saveAttack(buildDraft({ endAt: null }));
        await store.endAttack(nextAttack.id, clock.now());
        expect(await store.getJustEnded()).toMatchObject({ id: nextAttack.id });
      });

      it.each<[string, () => Promise<unknown>]>([
        ['dismissed', () => store.dismissJustEnded()],
        ['reopened by setEnd', () => store.setEnd(attack.id, null)],
        ['reopened by saveAttack', () => store.saveAttack({ ...draftOf(attack), endAt: null })],
        ['deleted', () => store.deleteAttack(attack.id)],
      ])('returns null once the attack is %s', async (_description, applyChange) => {
        await applyChange();
        expect(await store.getJustEnded()).toBeNull();
      });
    });
  });
});
