// Recognises a message of a few emoji, which is drawn larger.

const ONE_TO_THREE_EMOJI =
  /^(\p{Extended_Pictographic}[\p{Emoji_Modifier}\ufe0f]?){1,3}$/u;

export function isEmojiOnly(text: string): boolean {
  return ONE_TO_THREE_EMOJI.test(text);
}
