import { compareNames, nameError, nameKey, toItemName } from '../../src/domain/names';
import { cleanLine, cleanNotes } from '../../src/domain/text';

describe('cleanNotes', () => {
  it.each([
    ['converts CRLF and CR to LF', 'a\r\nb\rc', 'a\nb\nc'],
    ['drops control characters', 'a\0\u0007\u007f\u009fb', 'ab'],
    ['drops an unpaired surrogate', 'a\ud83e', 'a'],
  ])('%s', (_description, input, expected) => {
    expect(cleanNotes(input)).toBe(expected);
  });

  it.each([
    ['white space', '  a\n\n\tb  '],
    ['emoji sequences', '👩🏽‍⚕️'],
    ['zero-width non-joiners', 'می\u200cخواهم'],
    ['decomposed accents', 'Cafe\u0301'],
  ])('keeps %s', (_description, input) => {
    expect(cleanNotes(input)).toBe(input);
  });
});

describe('cleanLine', () => {
  it.each([
    ['trims', '\ufeff Wine\u00a0\n', 'Wine'],
    ['collapses inner white space', 'Red \t\r\n\u3000wine', 'Red wine'],
    ['normalizes to NFC', 'Rose\u0301', 'Ros\u00e9'],
    ['drops control characters before collapsing', 'Red \0 wine', 'Red wine'],
  ])('%s', (_description, input, expected) => {
    expect(cleanLine(input)).toBe(expected);
  });
});

describe('nameKey', () => {
  it.each([
    ['Übermüdung', ' übermüdung '],
    ['стресс', 'Стресс'],
    ['Süßes', 'SÜSSES'],
    ['Süßes', 'SÜẞES'],
    ['καιρός', 'ΚΑΙΡΌΣ'],
    ['ışık', 'IŞIK'],
    ['içki', 'İÇKİ'],
    ['Didn’t eat', "Didn't eat"],
    ['Red wine', 'red\u00a0 wine'],
    ['Rosé', 'Rose\u0301'],
  ])('is equal for %j and %j', (firstName, secondName) => {
    expect(nameKey(firstName)).toBe(nameKey(secondName));
  });

  it.each([
    ['Rosé', 'Rose'],
    ['мой', 'мои'],
    ['Red wine', 'Redwine'],
  ])('differs for %j and %j', (firstName, secondName) => {
    expect(nameKey(firstName)).not.toBe(nameKey(secondName));
  });

  it('is equal for the upper and lower case of every cased code point', () => {
    const casedCharacters = Array.from({ length: 0x20000 }, (_, codePoint) =>
      String.fromCodePoint(codePoint),
    ).filter((character) => /\p{Cased}/u.test(character));
    const mismatches = casedCharacters.filter(
      (character) => nameKey(character.toUpperCase()) !== nameKey(character.toLowerCase()),
    );
    expect(mismatches).toEqual([]);
  });
});

describe('toItemName', () => {
  it('uses the spelling of a suggestion of the same kind', () => {
    expect(toItemName('trigger', ' sleep  LOSS')).toBe('Sleep loss');
  });

  it('ignores suggestions of another kind', () => {
    expect(toItemName('symptom', 'sleep LOSS')).toBe('sleep LOSS');
  });
});

describe('nameError', () => {
  it.each([
    ['a blank name', ' \0 ', 'Enter a name.'],
    ['only zero-width characters', '\u200B \u200E', 'Enter a name.'],
    ['41 emoji', '🤕'.repeat(41), 'Too long: 41 characters. The limit is 40.'],
  ])('rejects %s', (_description, input, expected) => {
    expect(nameError(input)).toBe(expected);
  });

  it.each([
    ['40 emoji', '🤕'.repeat(40)],
    ['40 characters with surrounding spaces', ` ${'x'.repeat(40)} `],
    ['40 decomposed characters', 'e\u0301'.repeat(40)],
  ])('accepts %s', (_description, input) => {
    expect(nameError(input)).toBeUndefined();
  });
});

describe('compareNames', () => {
  it('sorts alphabetically across case and accents', () => {
    expect(['Zest', 'Éclair', 'Fog', 'cheese'].sort(compareNames)).toEqual([
      'cheese',
      'Éclair',
      'Fog',
      'Zest',
    ]);
  });

  it('orders names that collate equally regardless of input order', () => {
    expect(['ab', 'a\u200db'].sort(compareNames)).toEqual(['a\u200db', 'ab'].sort(compareNames));
  });
});
