// How the text of a message is laid out.

import { hasRightToLeftText } from '../formatting/bidirectionalText';

const LETTER = /\p{Letter}/u;
const ONE_TO_THREE_EMOJI =
  /^(\p{Extended_Pictographic}[\p{Emoji_Modifier}\ufe0f]?){1,3}$/u;

/** The direction of the first letter, whatever the app's language. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const [firstLetter = ''] = LETTER.exec(text) ?? [];
  return hasRightToLeftText(firstLetter) ? 'rtl' : 'ltr';
}

export function isEmojiOnly(text: string): boolean {
  return ONE_TO_THREE_EMOJI.test(text);
}
