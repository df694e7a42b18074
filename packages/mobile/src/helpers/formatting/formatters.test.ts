import { buildWordingContext } from '../../../dev/factories/wording';

const { formatters } = buildWordingContext();

test.each([
  [0, '1 min'],
  [3580, '1 h'],
  [3900, '1 h 5 min'],
])('%i seconds is "%s"', (seconds, expected) => {
  expect(formatters.formatTravelTime(seconds)).toBe(expected);
});

test.each([
  [347, 'en', 'km', '350 m'],
  [998, 'en', 'km', '1 km'],
  [1240, 'fr', 'km', '1,2 km'],
  [152, 'en', 'mi', '500 ft'],
  [20_000, 'en', 'mi', '12 mi'],
])('%i metres in %s and %s is "%s"', (meters, locale, units, expected) => {
  expect(
    buildWordingContext(locale, units).formatters.formatDistance(meters)
  ).toBe(expected);
});

test.each([
  [15, 'Today'],
  [16, 'Tomorrow'],
  [14, 'Yesterday'],
  [19, 'Sat 19 Jan'],
])('on 15 January, day %i is "%s"', (day, expected) => {
  expect(
    formatters.formatDay(
      new Date(2030, 0, day).getTime(),
      new Date(2030, 0, 15, 23).getTime()
    )
  ).toBe(expected);
});

test.each([
  [['Lina'], 'Lina'],
  [['Lina', 'Omar'], 'Lina and Omar'],
  [['Lina', 'Omar', 'Sam'], 'Lina and 2 others'],
])('%j is "%s"', (names, expected) => {
  expect(formatters.formatNameList(names)).toBe(expected);
});
