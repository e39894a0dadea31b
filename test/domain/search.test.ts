import { findItems } from '../../src/domain/findItems';
import { matchesQuery } from '../../src/domain/search';

describe('matchesQuery', () => {
  it.each([
    ['cafe', 'Café, 100% awful'],
    ['100%', 'Café, 100% awful'],
    ['AWFUL  café', 'Cafe, 100% awful'],
    ['strasse', 'Straße'],
    ['ελαφρυς', 'ΕΛΑΦΡΎΣ'],
    ['ΝΗΣ', 'νηστεία'],
    ['елка', 'Ёлка'],
    ['isik', 'Işık'],
    ['icki', 'İçki'],
    ['glowa', 'Głowa'],
    ['dau dau', 'Đau đầu'],
    ['sovn', 'Søvn'],
    ['oeil', 'Œil'],
    ['صداع', 'صُدَاع'],
    ['כאב', 'כְּאֵב'],
    ['頭痛', 'ひどい頭痛です'],
    ['ストレス', 'ｽﾄﾚｽ'],
    ['두통', '편두통'],
    ['50mg', '５０ｍｇ'],
    ["didn't", 'Didn’t'],
    ['"off"', '„off“'],
    ['...', 'again…'],
  ])('finds %j in %j', (query, text) => {
    expect(matchesQuery(query)(text)).toBe(true);
  });

  it.each([
    ['_', 'Café, 100% awful'],
    ['c.f', 'Café'],
    ['cafe tea', 'Café'],
    ['토', '두통'],
  ])('does not find %j in %j', (query, text) => {
    expect(matchesQuery(query)(text)).toBe(false);
  });
});

describe('findItems', () => {
  const items = [
    { id: '1', name: 'Rosé' },
    { id: '2', name: 'Heat' },
  ];

  it('returns the items whose names match', () => {
    expect(findItems(items, 'ROSE')).toEqual([items[0]]);
  });

  it.each([
    ['blank', ' '],
    ['over the length limit', 'x'.repeat(101)],
  ])('returns every item if the query is %s', (_description, query) => {
    expect(findItems(items, query)).toEqual(items);
  });
});
