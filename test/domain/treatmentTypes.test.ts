import { KNOWN_TREATMENTS } from '../../src/constants/knownTreatments';
import { SUGGESTIONS } from '../../src/constants/suggestions';
import { guessTreatmentType } from '../../src/domain/treatmentTypes';

describe('guessTreatmentType', () => {
  it.each(Object.entries(KNOWN_TREATMENTS))(
    'resolves every %s entry to that type',
    (type, names) => {
      expect(names.filter((name) => guessTreatmentType(name) !== type)).toEqual([]);
    },
  );

  it('has a type for every suggested treatment', () => {
    expect(SUGGESTIONS.treatment.filter((name) => guessTreatmentType(name) === null)).toEqual([]);
  });

  describe.each([
    [
      'triptan',
      [
        'sumatriptan 50mg',
        'Sumatriptan50',
        '100 mg SUMATRIPTAN',
        'Maxalt-MLT',
        'Zomig® 2,5 mg nasal spray',
        'Imitrex™',
        'Élétriptan',
        'Sumatriptan/naproxen',
      ],
    ],
    [
      'simple_painkiller',
      [
        'Ibuprofen (400mg)',
        '2x Advil',
        '2xAdvil',
        'Panadol Extra-Strength',
        'Tylenol 325',
        'Tylenol 3 x 500',
        'Tylenol 3x500',
        'Tylenol 2 x 3',
        'Aspirin, caffeine-free',
      ],
    ],
    [
      'combination_painkiller',
      [
        'Co-codamol 30/500',
        'Panadol Extra',
        'Excedrin Extra Strength',
        'Tylenol #3',
        'Tylenol 3',
        'Tylenol #3 x 2',
        'Tylenol No. 3 x 6',
        'Paracetamol + codeine',
        'Aspirin with caffeine',
        'Hydrocodone/APAP',
      ],
    ],
    ['not_medicine', ['Ice-pack', 'DARK ROOM', 'Sleep 😴']],
    [null, ['Blue tablets', 'Sleep aid', 'Water pill', 'Adhesive patch', 'Caffeine', '500', '']],
  ])('returns %s', (expectedType, names) => {
    it.each(names)('for %j', (name) => {
      expect(guessTreatmentType(name)).toBe(expectedType);
    });
  });
});
