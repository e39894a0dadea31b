import { TEXT_LIMITS } from '../constants/limits';
import { formatWhole } from '../utils/format';

// Half an emoji goes too: SQLite's UTF-8 can't hold it.
const CONTROL_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const VISIBLE_CHARACTER = /[^ \p{Cf}]/u;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Notes as they are stored: as typed, less the control characters. */
export function cleanNotes(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '');
}

/** Returns `text` as a name or dose is stored, or '' if it has no visible character. */
export function cleanLine(text: string): string {
  const line = cleanNotes(text).replace(/\s+/g, ' ').trim().normalize('NFC');
  return VISIBLE_CHARACTER.test(line) ? line : '';
}

/** Removes the differences of letter case, in any script, and of curly quotes. */
export function foldCase(text: string): string {
  // The trip through upper case joins ß with ss and ı with i. Lower-casing leaves a final sigma
  // and the dot of İ apart, so those are joined by hand.
  return text
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/i\u0307/g, 'i')
    .replace(/[‘’ʼ]/g, "'");
}

/** Why cleaned text is too long to be used, if it is. */
export function lengthError(text: string, field: keyof typeof TEXT_LIMITS): string | undefined {
  const limit = TEXT_LIMITS[field];
  const codePoints = text.replace(SURROGATE_PAIRS, '_').length;
  if (codePoints <= limit) return undefined;
  return `Too long: ${formatWhole(codePoints)} characters. The limit is ${formatWhole(limit)}.`;
}
