import type { Locale } from '../../config/locales';
import { parseVoiceCommand } from './parseVoiceCommand';

type Phrases = Record<Locale, string[]>;

const REPORT_PHRASES: Record<string, Phrases> = {
  crash: {
    en: ['Report crash', 'there’s been an accident', 'a police car crashed'],
    fr: ['Signaler un accident', 'il y a eu un accrochage'],
    ar: ['أبلغ عن حادث', 'هناك حادِثٌ على الطريق'],
  },
  police: {
    en: ['report police', 'Cops ahead!'],
    fr: ['signale la police', 'il y a des gendarmes'],
    ar: ['أبلغ عن شرطة', 'في دورية قدام'],
  },
  hazard: {
    en: ['report hazard', "there's a huge pothole"],
    fr: ['signaler un danger', 'attention, nid-de-poule'],
    ar: ['أبلغ عن خطر', 'يوجد عائق على الطريق'],
  },
  stopped_vehicle: {
    en: ['report stopped vehicle', 'a lorry has broken down'],
    fr: ['signaler un véhicule arrêté', 'une voiture est à l’arrêt'],
    ar: ['أبلغ عن مركبة متوقفة', 'هناك سيارة معطّلة'],
  },
};

const COMMAND_PHRASES: Record<string, Phrases> = {
  muteAlerts: {
    en: ['mute alerts', 'turn the police alerts off', 'no more alerts'],
    fr: ['couper les alertes', 'désactive les alertes'],
    ar: ['اكتم التنبيهات', 'أوقف التنبيهات من فضلك'],
  },
  unmuteAlerts: {
    en: ['unmute alerts', 'turn the alerts back on'],
    fr: ['réactive les alertes', 'remets le son'],
    ar: ['شغّل التنبيهات', 'إلغاء كتم التنبيهات'],
  },
  tellRemainingTime: {
    en: ['How long?', 'when will we get there', 'am I going to be late'],
    fr: ['combien de temps', 'on arrive quand ?', 'suis-je en retard'],
    ar: ['كم بقي من الوقت؟', 'متى سنصل', 'هل سأتأخر'],
  },
  sendLateMessage: {
    en: ['message the group I’m late', 'tell them I’m late because of a crash'],
    fr: ['dis au groupe que je suis en retard', 'j’aurai du retard'],
    ar: ['أخبر المجموعة أنني متأخر', 'أرسل للمجموعة سأتأخر'],
  },
};

const OTHER_PHRASES: Phrases = {
  en: [
    '',
    'play some music',
    'chocolate',
    'call the police',
    'there is no accident',
    'don’t say I’m late',
  ],
  fr: ['mets de la musique', 'appelle la police', 'il n’y a pas d’accident'],
  ar: ['شغّل الموسيقى', 'اتصل بالشرطة', 'لا يوجد حادث', 'إلغاء بلاغ الحادث'],
};

function listCases(phrases: Phrases) {
  return Object.entries(phrases).flatMap(([locale, texts]) =>
    texts.map(text => [text, locale as Locale] as const)
  );
}

describe.each(Object.entries(REPORT_PHRASES))('%s', (reportType, phrases) => {
  test.each(listCases(phrases))('"%s" files the report', (text, locale) => {
    expect(parseVoiceCommand([text], locale)).toEqual({
      name: 'fileReport',
      reportType,
    });
  });
});

describe.each(Object.entries(COMMAND_PHRASES))('%s', (name, phrases) => {
  test.each(listCases(phrases))('"%s" is the command', (text, locale) => {
    expect(parseVoiceCommand([text], locale)).toEqual({ name });
  });
});

test.each(listCases(OTHER_PHRASES))('"%s" is no command', (text, locale) => {
  expect(parseVoiceCommand([text], locale)).toBeNull();
});

test('a later transcription is used when the best one holds no command', () => {
  expect(parseVoiceCommand(['report please', 'report police'], 'en')).toEqual({
    name: 'fileReport',
    reportType: 'police',
  });
});

test('a negation in the best transcription overrides the later ones', () => {
  expect(parseVoiceCommand(['no police', 'know police'], 'en')).toBeNull();
});
