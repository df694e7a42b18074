// Reads a year as any of the app's keyboards types it.

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const EXTENDED_ARABIC_INDIC_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/** Returns NaN unless `text` is four digits. */
export function parseYear(text: string): number {
  const digits = text
    .trim()
    .replace(/[٠-٩]/g, digit => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, digit =>
      String(EXTENDED_ARABIC_INDIC_DIGITS.indexOf(digit))
    );
  return /^\d{4}$/.test(digits) ? Number(digits) : NaN;
}
