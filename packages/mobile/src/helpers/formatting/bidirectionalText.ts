// Keeps names and numbers in their own reading order inside a sentence of the other direction.

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const ISOLATED_TEXT = /[\u2066-\u2068][^\u2069]*\u2069/g;
const LETTER = /\p{Letter}/u;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff]/;

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(text);
}

/** A phrase that already isolates its parts is kept: they would hide its direction. */
export function isolateText(text: string): string {
  if (text.includes(POP_DIRECTIONAL_ISOLATE)) {
    return text;
  }
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** For phone numbers, email addresses and codes. */
export function isolateLeftToRightText(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** For text that is spoken, where direction has no meaning. */
export function removeIsolates(text: string): string {
  return text.replace(/[\u2066-\u2069]/g, '');
}

/** The direction of the first letter outside any isolate, as Unicode defines a paragraph's. */
export function getTextDirection(
  text: string,
  defaultDirection: 'ltr' | 'rtl' = 'ltr'
): 'ltr' | 'rtl' {
  const [firstLetter] = LETTER.exec(text.replace(ISOLATED_TEXT, '')) ?? [];
  if (firstLetter === undefined) {
    return defaultDirection;
  }
  return hasRightToLeftText(firstLetter) ? 'rtl' : 'ltr';
}
