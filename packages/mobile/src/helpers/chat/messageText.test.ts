// The direction and size of a message's text.

import { getTextDirection } from '../formatting/bidirectionalText';
import { isEmojiOnly } from './messageText';

test.each([
  ['À bientôt يا ليلى', 'ltr'],
  ['10:30 عند Café Nour', 'rtl'],
  ['+33 6 39 98 01 01', 'ltr'],
])('the direction of %s is %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

test.each([
  ['❤️', true],
  ['👍🏽🙏', true],
  ['ok 👍', false],
  ['123', false],
])('isEmojiOnly(%s) is %s', (text, expected) => {
  expect(isEmojiOnly(text)).toBe(expected);
});
