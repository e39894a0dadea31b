import { listChoices, narrowChoices, resolveName } from '../../src/domain/choices';
import type { Item } from '../../src/types/journal';

function buildItem(name: string, fields: Partial<Item> = {}): Item {
  return { id: name, name, hidden: false, useCount: 0, createdAt: 0, ...fields };
}

describe('listChoices', () => {
  const items = [buildItem('Wine'), buildItem('Stress', { hidden: true }), buildItem('weather')];

  it('offers only suggestions for an empty list', () => {
    expect(listChoices('symptom', [])).toEqual({
      own: [],
      suggested: [
        'Nausea',
        'Vomiting',
        'Light sensitivity',
        'Sound sensitivity',
        'Aura',
        'Dizziness',
      ],
    });
  });

  it('omits hidden items', () => {
    expect(listChoices('trigger', items).own).toEqual(['Wine', 'weather']);
  });

  it('appends the hidden and new names that are on the attack', () => {
    expect(listChoices('trigger', items, ['Wine', 'Stress', 'Noise']).own).toEqual([
      'Wine',
      'weather',
      'Stress',
      'Noise',
    ]);
  });

  it.each(['Stress', 'Weather'])('does not suggest %s, which is already an item', (name) => {
    expect(listChoices('trigger', items).suggested).not.toContain(name);
  });

  it('does not move a suggestion when it is selected', () => {
    expect(listChoices('trigger', items, ['Alcohol'])).toEqual(listChoices('trigger', items));
  });

  it('offers no suggestions once 8 items are visible', () => {
    const eightItems = [...'ABCDEFGH'].map((name) => buildItem(name));
    expect(listChoices('trigger', eightItems).suggested).toEqual([]);
  });
});

describe('narrowChoices', () => {
  it('keeps selected names that do not match the query', () => {
    const choices = { own: ['Wine', 'Travel'], suggested: ['Stress'] };
    expect(narrowChoices(choices, 'light', ['Wine', 'Stress'])).toEqual({
      own: ['Wine'],
      suggested: ['Stress'],
    });
  });

  it('filters both groups by the query', () => {
    const choices = { own: ['Wine', 'Lighting'], suggested: ['Stress', 'Bright light'] };
    expect(narrowChoices(choices, 'light')).toEqual({
      own: ['Lighting'],
      suggested: ['Bright light'],
    });
  });
});

describe('resolveName', () => {
  it.each([
    ['a known name before a suggestion', 'stress', 'STRESS'],
    ['a suggestion before the input', 'weather', 'Weather'],
    ['the normalized input otherwise', ' loud  music', 'loud music'],
  ])('uses the spelling of %s', (_description, input, expected) => {
    expect(resolveName('trigger', input, ['STRESS'])).toBe(expected);
  });
});
