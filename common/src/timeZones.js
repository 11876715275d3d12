/** ICU, and so Node and Chrome, still reports these zones by their former names. */
export const RENAMED_TIME_ZONES = {
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

export function getZoneCity(timeZone) {
  return (RENAMED_TIME_ZONES[timeZone] ?? timeZone)
    .split('/')
    .at(-1)
    .replaceAll('_', ' ');
}
