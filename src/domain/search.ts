import { cleanLine, foldCase } from './text';

/** Characters that Unicode doesn't take apart, and what people type for them. */
const PLAIN_FORMS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  '“': '"',
  '”': '"',
  '„': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text without its case and accents. Both the journal and the query are searched in this form. */
export function searchKey(text: string): string {
  return (
    foldCase(cleanLine(text).normalize('NFKD'))
      .replace(/\p{Mn}/gu, '')
      .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character)
      // Korean syllables come apart too, and must not match in halves.
      .normalize('NFC')
  );
}

/** The words of a query. A match holds every one of them, in any order. */
export function searchTerms(query: string): string[] {
  return [...new Set(searchKey(query).split(' '))].filter((term) => term !== '');
}

export function matchesQuery(query: string): (text: string) => boolean {
  const terms = searchTerms(query);
  return (text) => terms.every((term) => searchKey(text).includes(term));
}
