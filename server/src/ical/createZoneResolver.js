import {isTimeZone} from '@firmpost/common/schemas/calendar';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@firmpost/common/units';
import ICAL from 'ical.js';
import windowsIana from 'windows-iana';
import {isExpandable, listRuleStarts} from '../recurrence/rules.js';
import {getOffsetMs} from '../recurrence/wallTime.js';
import {addMilliseconds} from '../time.js';
import {readRuleText, readTimes} from './readValues.js';
import {UnreadableEventError} from './UnreadableEventError.js';

/** For one file. Outlook writes two observances for a zone. Both limits bound the rules that are expanded. */
const MAX_ZONE_COUNT = 100;
const MAX_OBSERVANCE_COUNT = 6;

/** Regional variants, such as "Pacific Standard Time (Mexico)", come after the zones that they resemble. */
const WINDOWS_ZONES = windowsIana.WINDOWS_TO_IANA_MAP.filter(
  ({territory}) => territory === '001',
)
  .map(({windowsName, iana: [timeZone]}) => ({windowsName, timeZone}))
  .sort(
    (first, second) =>
      first.windowsName.includes('(') - second.windowsName.includes('('),
  );

function parseOffsetMs(text) {
  const [, sign, hours = 0, minutes = 0] =
    text.match(/([+-])(\d\d)[:.]?(\d\d)/) ?? [];
  return (sign === '-' ? -1 : 1) * (hours * HOUR_MS + minutes * MINUTE_MS);
}

/** The IANA name for an IANA or Windows name. */
export function findZoneByName(zoneId) {
  return isTimeZone(zoneId)
    ? new Intl.DateTimeFormat('en', {timeZone: zoneId}).resolvedOptions()
        .timeZone
    : WINDOWS_ZONES.find(({windowsName}) => windowsName === zoneId)?.timeZone;
}

function listTransitions(observance, range) {
  const [{wallTime: start}] = readTimes(observance, 'dtstart');
  const series = {
    start,
    end: start,
    timeZone: 'UTC',
    rrule: readRuleText(observance),
  };
  const offsetMs = parseOffsetMs(
    String(observance.getFirstPropertyValue('tzoffsetto')),
  );
  if (series.rrule && !isExpandable(series)) {
    throw new UnreadableEventError('time_zone_unknown');
  }
  const additionalTimes = readTimes(observance, 'rdate').map(
    ({wallTime}) => wallTime,
  );
  return [start, ...listRuleStarts(series, range), ...additionalTimes].map(
    time => ({time, offsetMs}),
  );
}

/** The zone that has the offsets of the VTIMEZONE `definition` in each week from `wallTime` for a year. */
function findZoneByDefinition(definition, wallTime) {
  const observances = ICAL.Component.fromString(definition)
    .getAllSubcomponents()
    .slice(-MAX_OBSERVANCE_COUNT);
  // Offsets change at weekends, so on a Wednesday a wall time and an instant fall on the same side.
  const wednesday = addMilliseconds(
    wallTime,
    (3 - wallTime.getUTCDay()) * DAY_MS,
  );
  const sampleTimes = Array.from({length: 53}, (_, index) =>
    addMilliseconds(wednesday, index * 7 * DAY_MS),
  );
  const range = {
    from: addMilliseconds(wednesday, -366 * DAY_MS),
    to: sampleTimes.at(-1),
  };
  const transitions = observances
    .flatMap(observance => listTransitions(observance, range))
    .sort((first, second) => first.time - second.time);
  const offsets = sampleTimes.map(
    sampleTime =>
      transitions.findLast(({time}) => time <= sampleTime)?.offsetMs,
  );
  return WINDOWS_ZONES.find(({timeZone}) =>
    sampleTimes.every(
      (sampleTime, index) =>
        getOffsetMs(sampleTime, timeZone) === offsets[index],
    ),
  )?.timeZone;
}

/** Reads Outlook's labels, such as "(UTC-05:00) Eastern Time (US & Canada)", by offset and region or city. */
function findZoneByLabel(label, wallTime) {
  if (!/^\((UTC|GMT)/.test(label)) {
    return undefined;
  }
  const seasonTimes = [0, 6].map(
    month => new Date(Date.UTC(wallTime.getUTCFullYear(), month)),
  );
  const matches = WINDOWS_ZONES.flatMap(({windowsName, timeZone}) => [
    {timeZone, keyword: windowsName.replace(' Standard Time', '')},
    {timeZone, keyword: timeZone.split('/').at(-1).replaceAll('_', ' ')},
  ]).filter(
    ({timeZone, keyword}) =>
      label.includes(keyword, label.indexOf(')')) &&
      Math.min(...seasonTimes.map(time => getOffsetMs(time, timeZone))) ===
        parseOffsetMs(label),
  );
  return matches.sort(
    (first, second) => second.keyword.length - first.keyword.length,
  )[0]?.timeZone;
}

/**
 * Returns `resolveZone(zoneId, wallTime)`, which gives the IANA name for a TZID or throws.
 * `definitions` are the texts of the file's VTIMEZONE components.
 */
export function createZoneResolver(definitions) {
  const definitionsById = new Map(
    definitions.map(text => [
      text
        .match(/^TZID:(.*)/im)?.[1]
        .replaceAll('\\', '')
        .trim(),
      text,
    ]),
  );
  const zonesById = new Map();

  function findZone(zoneId, wallTime) {
    const definition = definitionsById.get(zoneId);
    return (
      findZoneByName(zoneId) ??
      findZoneByLabel(zoneId, wallTime) ??
      (definition && findZoneByDefinition(definition, wallTime))
    );
  }

  return function resolveZone(zoneId, wallTime) {
    if (!zonesById.has(zoneId) && zonesById.size < MAX_ZONE_COUNT) {
      // Recorded first, so that a definition that throws is tried only once.
      zonesById.set(zoneId, undefined);
      zonesById.set(zoneId, findZone(zoneId, wallTime));
    }
    if (!zonesById.get(zoneId)) {
      throw new UnreadableEventError('time_zone_unknown');
    }
    return zonesById.get(zoneId);
  };
}
