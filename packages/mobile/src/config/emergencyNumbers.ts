// The number to call in an emergency, by country. Where services have separate numbers, it is the police's.
/** Mobile networks route it to the local service in most other countries. */
const DEFAULT_EMERGENCY_NUMBER = '112';

const COUNTRY_CODES_BY_NUMBER = {
  '000': ['AU'],
  '17': ['DZ', 'SN'],
  '19': ['MA'],
  '110': ['CN', 'JP'],
  '111': ['NZ'],
  '122': ['EG'],
  '190': ['BR'],
  '197': ['TN'],
  '911': ['AR', 'CA', 'JO', 'MX', 'PH', 'PR', 'SA', 'US'],
  '999': ['AE', 'BH', 'GB', 'HK', 'KE', 'MY', 'QA', 'SD', 'SG'],
  '9999': ['OM'],
};

export function getEmergencyNumber(countryCode: string): string {
  const entry = Object.entries(COUNTRY_CODES_BY_NUMBER).find(([, codes]) =>
    codes.includes(countryCode)
  );
  return entry?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
