// Measures and cuts text in code points, as the server does, and normalises it for comparison.

/** Latin accents; Arabic vowel marks, hamzas and the tatweel. */
const IGNORED_MARKS = /[\u0300-\u036f\u064b-\u065f\u0640]/g;
const NON_LETTERS = /[^a-z\u0621-\u064a]+/g;

export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Lower-case Latin and Arabic words, each between single spaces. */
export function normalizePhrase(phrase: string): string {
  return ` ${phrase} `
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_MARKS, '')
    .replace(NON_LETTERS, ' ')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي');
}
