import { parseErrandItems } from './errandItems';

test.each([
  ['blank lines and spaces', ' Milk \n\n2 eggs\n'],
  ['Windows line endings', 'Milk\r\n2 eggs'],
  ['list markers', '- Milk\n•2 eggs\n-'],
  ['tabs', '\tMilk\n2\teggs'],
])('reads a list with %s like a clean one', (_description, text) => {
  expect(parseErrandItems(text)).toEqual(['Milk', '2 eggs']);
});

test('keeps a decimal comma inside its item', () => {
  expect(parseErrandItems('1,5 kg de tomates')).toEqual(['1,5 kg de tomates']);
});
