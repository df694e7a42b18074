import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { readDeviceInfo } from './deviceInfo';

test.each([
  [['de', 'ar', 'fr'], 'ar'],
  [['de'], 'en'],
])('the preferred languages %p select %p', (languageCodes, expected) => {
  getLocales.mockReturnValue(
    languageCodes.map(languageCode => ({ languageCode }))
  );

  expect(readDeviceInfo().locale).toBe(expected);
});

test('names the device by its model', () => {
  jest
    .spyOn(Platform, 'constants', 'get')
    .mockReturnValue({ Manufacturer: 'Google', Model: 'Pixel 8' });

  expect(readDeviceInfo().deviceName).toBe(
    Platform.select({ android: 'Google Pixel 8', ios: 'iPhone' })
  );
});
