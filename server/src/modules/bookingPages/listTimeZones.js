import {getZoneCity, RENAMED_TIME_ZONES} from '@firmpost/common/timeZones';

let timeZones;

function describeTimeZone(timeZone) {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return {
    id: RENAMED_TIME_ZONES[timeZone] ?? timeZone,
    city: getZoneCity(timeZone),
    name: parts.find(({type}) => type === 'timeZoneName').value,
  };
}

/** The `{id, city, name}` of every zone, by city. Built once, since it takes a formatter for each. */
export function listTimeZones() {
  timeZones ??= [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])]
    .map(describeTimeZone)
    .sort((first, second) => first.city.localeCompare(second.city));
  return timeZones;
}
