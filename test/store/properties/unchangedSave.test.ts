import * as fc from 'fast-check';
import { draftOf } from '../../../src/domain/drafts';
import { HOUR } from '../../../src/utils/time';
import { getRunParameters } from '../../support/properties';
import { disposeSqlJsFiles } from '../../support/sqlJs';
import { setUpSqliteStore, STORES } from '../../support/stores';
import { validDraftArbitrary } from '../support/arbitraries';

describe('saving an attack unchanged', () => {
  it.each(STORES)('changes only updatedAt in the $storeName store', async ({ setUpStore }) => {
    const property = fc.asyncProperty(validDraftArbitrary, async (draft) => {
      const { store, clock } = await setUpStore();
      const attack = await store.saveAttack(draft);
      clock.advance(HOUR);
      expect(await store.saveAttack(draftOf(attack))).toEqual({
        ...attack,
        updatedAt: clock.now(),
      });
    });
    await fc.assert(property.afterEach(disposeSqlJsFiles), getRunParameters(30));
  });

  it('changes no column other than attacks.updated_at', async () => {
    const property = fc.asyncProperty(validDraftArbitrary, async (draft) => {
      const { store, clock, file } = await setUpSqliteStore();
      const attack = await store.saveAttack(draft);
      const rowsBefore = file.dump();
      clock.advance(HOUR);
      await store.saveAttack(draftOf(attack));
      expect(file.dump()).toEqual({
        ...rowsBefore,
        attacks: [{ ...rowsBefore.attacks[0], updated_at: clock.now() }],
      });
    });
    await fc.assert(property.afterEach(disposeSqlJsFiles), getRunParameters(30));
  });
});
