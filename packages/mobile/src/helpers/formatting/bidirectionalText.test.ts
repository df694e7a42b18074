import { getTextDirection } from './bidirectionalText';

test.each([
  ['À bientôt يا ليلى', 'ltr'],
  ['10:30 عند Café Nour', 'rtl'],
  ['+33 6 39 98 01 01', 'ltr'],
])('the direction of %s is %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});
