import { isEmojiOnly } from './messageText';

test.each([
  ['❤️', true],
  ['👍🏽🙏', true],
  ['ok 👍', false],
  ['123', false],
])('isEmojiOnly(%s) is %s', (text, expected) => {
  expect(isEmojiOnly(text)).toBe(expected);
});
