// The words that make up voice commands. They match normalised text: lower case,
// without accents, hamzas or punctuation, and with a space at both ends.

import type { Locale } from '../../config/locales';
import type { RoadReportType } from '../../services/api/generatedApi';

export interface Vocabulary {
  /** A negation, or a request to phone someone, which must not be taken for a report. */
  exclusion: RegExp;
  tellRemainingTime: RegExp;
  sendLateMessage: RegExp;
  unmuteAlerts: RegExp;
  muteAlerts: RegExp;
  reports: Record<RoadReportType, RegExp>;
}

const ENGLISH: Vocabulary = {
  exclusion:
    / (no(?! more alerts)|not|never|cancel|gone|call|phone|ring) |n t /,
  tellRemainingTime:
    / (how (long|far|late|much (longer|further|time)|many minutes)|eta|arrival time|time (left|remaining)|(when|what time) .*(arriv\w+|there)|(am i|are we|will i|will we) .*late) /,
  sendLateMessage: / (late|delayed|running behind) /,
  unmuteAlerts:
    / (un ?mute|(turn on|switch on|enable|resume) .*(alert|warning)s?|(alert|warning)s? (back )?on) /,
  muteAlerts:
    / (mute|silence|quiet|(turn off|switch off|disable|stop|no more) .*(alert|warning)s?|(alert|warning)s? off) /,
  reports: {
    crash: / (crash\w*|accidents?|collision|wreck|pile ?up) /,
    police: / (police\w*|cops?|speed trap) /,
    stopped_vehicle:
      / (broken? down|breakdown|(stopped|stalled|stationary) (car|vehicle|truck|lorry|van|bus)|(car|vehicle|truck|lorry|van|bus) .*(stopped|stalled|shoulder)) /,
    hazard:
      / (hazards?|danger\w*|obstacle|obstruction|debris|pot ?holes?|(object|animal|something) (on|in) the road) /,
  },
};

const FRENCH: Vocabulary = {
  exclusion: / (ne|n|pas|plus de|aucune?|annul\w+|appel\w*) /,
  tellRemainingTime:
    / (combien de (temps|minutes)|dans combien|temps restant|encore (loin|long\w*)|heure d arrivee|(quand|quelle heure) .*arriv\w+|arriv\w+ .*(quand|quelle heure)|(suis je|sommes nous|vais je|est ce qu\w* (je|on|nous)) .*retard) /,
  sendLateMessage: / retard\w* /,
  unmuteAlerts:
    / ((re)?activ\w+|remet\w*|retabli\w*|r?allum\w+) .*(alertes?|son) /,
  muteAlerts:
    / (silence|sourdine|tais toi|(coup\w+|desactiv\w+|arret\w+|etein\w+|eteign\w+|stop\w*) .*(alertes?|son)) /,
  reports: {
    crash: / (accident\w*|collision|accrochage|carambolage) /,
    police: / (police|policiers?|gendarme\w*|flics?|radar) /,
    stopped_vehicle:
      / (panne|(vehicule|voiture|camion\w*|bus) .*(arret\w*|immobilis\w+)) /,
    hazard:
      / (danger\w*|obstacle|debris|nids? de poule|verglas|(objet|animal) sur la (route|chaussee)) /,
  },
};

// Articles and prepositions attach to an Arabic word, so most patterns match inside words.
const ARABIC: Vocabulary = {
  exclusion:
    / (لا|لم|لن|ليس|لست|مش|مو|ما ?في|ما ?فيش|اتصل|اطلب) | (الغ|الغي|الغاء) (?!(ال)?كتم)/,
  tellRemainingTime:
    / (كم|قديش|شحال|كام) .*(وقت|بقي|باقي|دقيقه|يستغرق|مده)|(متي|امتي|ايمتي) .*صل|(وقت|موعد) الوصول|الوقت المتبقي|(باقي|فاضل) (كم|كام|قد)| هل .*تاخر/,
  sendLateMessage: /تاخر|تاخير/,
  unmuteAlerts:
    /(شغل|تشغيل|فعل|تفعيل|اعد|افتح).*(تنبيه|صوت)|(الغ|الغي|الغاء|فك) (ال)?كتم/,
  muteAlerts: /كتم|اسكت|اصمت|(وقف|ايقاف|اطف|عطل|تعطيل|اغلق|اقفل).*(تنبيه|صوت)/,
  reports: {
    crash: /حادث|تصادم|اصطدام/,
    police: /شرطه|شرطي|بوليس|دوريه|رادار|كمين|تفتيش/,
    stopped_vehicle:
      /(سياره|مركبه|شاحنه|عربيه|حافله).*(متوقف|واقف|معطل|متعطل|عطلان|خربان)/,
    hazard: /خطر|مخاطر|عايق|حفره|حطام/,
  },
};

export const VOCABULARIES: Record<Locale, Vocabulary> = {
  en: ENGLISH,
  fr: FRENCH,
  ar: ARABIC,
};
