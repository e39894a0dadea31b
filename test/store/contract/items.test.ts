import { SUGGESTIONS } from '../../../src/constants/suggestions';
import type { JournalStore } from '../../../src/data/JournalStore';
import { draftOf, namesOn } from '../../../src/domain/drafts';
import type { Attack } from '../../../src/types/journal';
import { buildDraft, buildTreatmentUse } from '../../support/builders';
import {
  getErrorCode,
  getItemId,
  ITEM_KINDS,
  listItems,
  reloadAttack,
  STORES,
  type Clock,
} from '../../support/stores';

const CASES = STORES.flatMap((row) => ITEM_KINDS.map((kind) => ({ ...row, kind })));

describe.each(CASES)('$storeName store: the $kind list', ({ setUpStore, kind }) => {
  let store: JournalStore;
  let clock: Clock;
  beforeEach(async () => ({ store, clock } = await setUpStore()));

  function saveAttackWith(...names: string[]): Promise<Attack> {
    const fieldsByKind = {
      trigger: { triggers: names },
      symptom: { symptoms: names },
      treatment: { treatments: names.map((name) => buildTreatmentUse(name)) },
    };
    return store.saveAttack(buildDraft(fieldsByKind[kind]));
  }

  const getId = (name: string) => getItemId(store, kind, name);
  const readUseCounts = async () =>
    (await listItems(store, kind)).map(({ name, useCount }) => `${name}: ${useCount}`);
  const readLinkedNames = async (attack: Attack) =>
    namesOn(draftOf(await reloadAttack(store, attack)), kind);

  it('starts empty', async () => {
    expect(await listItems(store, kind)).toEqual([]);
  });

  it('gains an item when an attack has a new name', async () => {
    await saveAttackWith('Wine');
    expect(await listItems(store, kind)).toMatchObject([
      { name: 'Wine', hidden: false, useCount: 1, createdAt: clock.now() },
    ]);
  });

  it('is ordered by use count, then by name ignoring case', async () => {
    await saveAttackWith('Zest', 'cheese', 'Date', 'Beer');
    await saveAttackWith('Zest');
    expect(await readUseCounts()).toEqual(['Zest: 2', 'Beer: 1', 'cheese: 1', 'Date: 1']);
  });

  describe('names', () => {
    it.each([
      ['  Red \t\n wine\u00a0', 'Red wine'],
      ['Rose\u0301', 'Rosé'],
      ['Wi\0ne', 'Wine'],
    ])('stores %j as %j', async (input, expectedName) => {
      expect(await readLinkedNames(await saveAttackWith(input))).toEqual([expectedName]);
    });

    it.each([
      ['Stress', ' stress '],
      ['Übermüdung', ' übermüdung '],
      ['стресс', 'Стресс'],
      ['Rosé', 'ROSE\u0301'],
      ['Didn’t eat', "didn't  eat"],
    ])('reuses %j for %j', async (existingName, input) => {
      await saveAttackWith(existingName);
      await saveAttackWith(input);
      expect(await readUseCounts()).toEqual([`${existingName}: 2`]);
    });

    it('distinguishes names by accent', async () => {
      await saveAttackWith('Rosé', 'Rose');
      expect(await readUseCounts()).toEqual(['Rose: 1', 'Rosé: 1']);
    });

    it('uses the spelling of a matching suggestion', async () => {
      const [suggestion] = SUGGESTIONS[kind];
      await saveAttackWith(suggestion.toUpperCase());
      expect(await readUseCounts()).toEqual([`${suggestion}: 1`]);
    });
  });

  describe('with an attack that has Wine and Heat', () => {
    let attack: Attack;
    let wineId: string;

    beforeEach(async () => {
      attack = await saveAttackWith('Wine', 'Heat');
      wineId = await getId('Wine');
    });

    describe('renameItem', () => {
      it.each([
        [' Red  wine ', 'Red wine'],
        ['WINE', 'WINE'],
        ['Wine', 'Wine'],
      ])('to %j shows %j on past attacks', async (input, expectedName) => {
        await store.renameItem(kind, wineId, input);
        expect(await readLinkedNames(attack)).toEqual([expectedName, 'Heat']);
      });

      it('makes the item match its new name only', async () => {
        await store.renameItem(kind, wineId, 'Beer');
        await saveAttackWith('BEER', 'wine');
        expect(await readUseCounts()).toEqual(['Beer: 2', 'Heat: 1', 'wine: 1']);
      });

      it.each([
        [' HEAT', 'name_taken'],
        ['\0 ', 'invalid'],
        ['x'.repeat(41), 'invalid'],
      ])('rejects %j with %s', async (input, expectedCode) => {
        expect(await getErrorCode(store.renameItem(kind, wineId, input))).toBe(expectedCode);
      });
    });

    describe('hideItem', () => {
      beforeEach(() => store.hideItem(kind, wineId, true));

      it('keeps the item on an attack through an edit', async () => {
        await store.saveAttack(draftOf(await reloadAttack(store, attack)));
        expect(await readLinkedNames(attack)).toEqual(['Wine', 'Heat']);
      });

      it('keeps the item hidden when its name is used again', async () => {
        await saveAttackWith('wine');
        expect(await listItems(store, kind)).toMatchObject([
          { name: 'Wine', hidden: true, useCount: 2 },
          { name: 'Heat', hidden: false },
        ]);
      });

      it('shows the item again', async () => {
        await store.hideItem(kind, wineId, false);
        expect(await listItems(store, kind)).toMatchObject([{ hidden: false }, { hidden: false }]);
      });
    });

    describe('mergeItems', () => {
      it('relinks an attack to the target at the same position', async () => {
        await saveAttackWith('Beer');
        await store.mergeItems(kind, wineId, await getId('Beer'));
        expect(await readLinkedNames(attack)).toEqual(['Beer', 'Heat']);
      });

      it('leaves one link on an attack that had both items', async () => {
        const attackWithBoth = await saveAttackWith('Red wine', 'Wine');
        await store.mergeItems(kind, await getId('Red wine'), wineId);
        expect(await readLinkedNames(attackWithBoth)).toEqual(['Wine']);
      });

      it("replaces the source with its uses in the target's count", async () => {
        await saveAttackWith('Red wine', 'Wine');
        await saveAttackWith('Red wine');
        await store.mergeItems(kind, await getId('Red wine'), wineId);
        expect(await readUseCounts()).toEqual(['Wine: 3', 'Heat: 1']);
      });

      it('rejects a merge of an item into itself', async () => {
        expect(await getErrorCode(store.mergeItems(kind, wineId, wineId))).toBe('invalid');
      });
    });

    describe('deleteItem', () => {
      it('removes the item from the list', async () => {
        await store.deleteItem(kind, wineId);
        expect(await readUseCounts()).toEqual(['Heat: 1']);
      });

      it('removes the item from past attacks', async () => {
        await store.deleteItem(kind, wineId);
        expect(await readLinkedNames(attack)).toEqual(['Heat']);
      });

      it('succeeds for an unknown id', async () => {
        expect(await getErrorCode(store.deleteItem(kind, 'unknown'))).toBeNull();
      });

      it('keeps the items of the same name in the other two lists', async () => {
        const attackWithAll = await store.saveAttack(
          buildDraft({
            triggers: ['Wine'],
            symptoms: ['Wine'],
            treatments: [buildTreatmentUse('Wine')],
          }),
        );
        await store.deleteItem(kind, wineId);
        const { triggers, symptoms, treatments } = await reloadAttack(store, attackWithAll);
        expect([...triggers, ...symptoms, ...treatments]).toMatchObject([
          { name: 'Wine' },
          { name: 'Wine' },
        ]);
      });
    });

    it('countAttacksWith counts each linked attack once', async () => {
      await saveAttackWith('Wine', 'Wine');
      await saveAttackWith('Heat');
      expect(await store.countAttacksWith(kind, wineId)).toBe(2);
    });

    it.each([
      ['renameItem', () => store.renameItem(kind, 'unknown', 'Beer')],
      ['hideItem', () => store.hideItem(kind, 'unknown', true)],
      ['mergeItems (source)', () => store.mergeItems(kind, 'unknown', wineId)],
      ['mergeItems (target)', () => store.mergeItems(kind, wineId, 'unknown')],
    ])('%s rejects an unknown id with not_found', async (_method, callMethod) => {
      expect(await getErrorCode(callMethod())).toBe('not_found');
    });
  });
});
