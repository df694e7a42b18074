import {
  getTextDirection,
  isolateLeftToRightText,
} from '../helpers/formatting/bidirectionalText';
import { i18n } from '.';

describe('in Arabic', () => {
  beforeAll(async () => {
    // Hermes has no plural rules of its own.
    delete Intl.PluralRules;
    jest.requireActual('../polyfills');
    await i18n.changeLanguage('ar');
  });

  test.each([
    [0, 'لا أعضاء'],
    [1, 'عضو واحد'],
    [2, 'عضوان'],
    [5, '5 أعضاء'],
    [11, '11 عضوًا'],
    [100, '100 عضو'],
  ])('a count of %i takes its plural form', (count, expected) => {
    expect(i18n.t('circles.memberCount', { count })).toBe(expected);
  });

  test('a sentence that starts with a Latin name runs right to left', () => {
    const sentence = i18n.t('notifications.trip_started', { name: 'Sam' });

    expect(getTextDirection(sentence)).toBe('rtl');
  });

  test('a Latin name and a phone number each keep their own order', () => {
    const sentence = i18n.t('sos.alert.title', { name: 'Sam B.' });
    const label = i18n.t('sos.callEmergency', {
      number: isolateLeftToRightText('+33 6 12 34'),
    });

    expect(sentence).toContain('\u2068Sam B.\u2069');
    expect(label).toContain('\u2066+33 6 12 34\u2069');
  });
});

describe('in English', () => {
  beforeAll(() => i18n.changeLanguage('en'));

  test.each(['<b>Sam</b>', '{{count}}', '$t(common.you)', '$&'])(
    'the name %s is shown as typed',
    name => {
      expect(i18n.t('formats.nameAndOthers', { first: name, count: 2 })).toBe(
        `${name} and 2 others`
      );
    }
  );
});
