// The number to call in an emergency, by country. Where services have separate numbers, it is the police's.
/** Mobile networks route it to the local service in most other countries. */
const DEFAULT_EMERGENCY_NUMBER = '112';

/** libphonenumber's short number metadata lists each as an emergency number of its countries. */
const COUNTRY_CODES_BY_NUMBER = {
  '000': ['AU'],
  '17': ['BF', 'DJ', 'DZ', 'KM', 'ML', 'MR', 'NE', 'SN', 'TD'],
  '19': ['EH', 'MA'],
  '100': ['PS'],
  '104': ['IQ'],
  '110': ['CN', 'JP'],
  '111': ['NZ'],
  '114': ['HT'],
  '117': ['CF', 'CG', 'CM', 'MG', 'TG'],
  '122': ['EG'],
  '170': ['CI'],
  '190': ['BR'],
  '194': ['YE'],
  '197': ['TN'],
  '911': ['AR', 'CA', 'JO', 'MX', 'PH', 'PR', 'SA', 'US'],
  '999': ['AE', 'BH', 'GB', 'HK', 'KE', 'MY', 'QA', 'SD', 'SG'],
  '1730': ['GA'],
  '9999': ['OM'],
};

export function getEmergencyNumber(countryCode: string): string {
  const entry = Object.entries(COUNTRY_CODES_BY_NUMBER).find(([, codes]) =>
    codes.includes(countryCode)
  );
  return entry?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
