// Unicode CLDR weekData, since Hermes has no Intl.Locale week information.
const SUNDAY_COUNTRY_CODES = (
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM ' +
  'MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
).split(' ');
const SATURDAY_COUNTRY_CODES =
  'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

/** Returns the weekday index on which a week starts in `countryCode`; 0 is Sunday. */
export function getFirstDayOfWeek(countryCode) {
  if (SUNDAY_COUNTRY_CODES.includes(countryCode)) {
    return 0;
  }
  return SATURDAY_COUNTRY_CODES.includes(countryCode) ? 6 : 1;
}
