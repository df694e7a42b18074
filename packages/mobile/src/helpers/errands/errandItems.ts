// Splits a typed or pasted list into an errand's items.

const LINE_BREAK = /[\n\r\u2028\u2029]/;
const LIST_MARKER = /^(?:[•◦☐]\s*|[-*–](?:\s+|$))/;

export function parseErrandItems(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(line => line.trim().replace(LIST_MARKER, '').replace(/\s+/g, ' '))
    .filter(item => item !== '');
}
