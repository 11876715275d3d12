// Values are read from ical.js's parsed text. Its Time class would apply the server's zone to a TZID
// that has no VTIMEZONE.
import {MAX_NAME_LENGTH} from '@firmpost/common/limits/accounts';
import {isEmailAddress} from '@firmpost/common/schemas/fields';
import {cleanLine} from '../text/cleanText.js';
import {UnreadableEventError} from './UnreadableEventError.js';

export const PARTICIPATION_STATUSES = {
  pending: 'NEEDS-ACTION',
  accepted: 'ACCEPTED',
  tentative: 'TENTATIVE',
  declined: 'DECLINED',
};

const TIME_PATTERN =
  /^([1-9]\d{3})(\d\d)(\d\d)(?:T(?:(\d\d)(\d\d)(\d\d)(Z)?)?)?$/;

/** Returns `{wallTime, isDate, zoneId}`. A floating time has no `zoneId`. */
export function parseTime(text, zoneId) {
  const [, year, month, day, hour, minute = '00', second = '00', utcMarker] =
    String(text)
      .replace(/[-:\s]/g, '')
      .match(TIME_PATTERN) ?? [];
  const wallTime = new Date(
    `${year}-${month}-${day}T${hour ?? '00'}:${minute}:${second}Z`,
  );
  if (wallTime.getUTCDate() !== Number(day)) {
    throw new UnreadableEventError('date_invalid');
  }
  return {wallTime, isDate: !hour, zoneId: utcMarker ? 'UTC' : zoneId};
}

/** Every value of every property called `name`. Of a period, only the start is read. */
export function readTimes(component, name) {
  return component.getAllProperties(name).flatMap(property => {
    const [, {tzid: zoneId}, , ...values] = property.toJSON();
    return values.map(value => parseTime([value].flat()[0], zoneId));
  });
}

export function readText(component, name) {
  return String(component.getFirstPropertyValue(name) ?? '').trim();
}

export function readKeyword(component, name) {
  return readText(component, name).toUpperCase();
}

export function readRuleText(component) {
  return (
    component
      .getFirstProperty('rrule')
      ?.toICALString()
      .split(':')
      .at(-1)
      .toUpperCase() || null
  );
}

/** The `{address, name, rsvp}` of each ORGANIZER or ATTENDEE that has a mail address. */
export function readParticipants(component, name) {
  return component
    .getAllProperties(name)
    .map(property => {
      const [, {cn = '', email = '', partstat = ''}, , value] =
        property.toJSON();
      return {
        // iCloud writes an opaque URI, with the address in a parameter.
        address: (String(value).match(/^mailto:(.*)/i)?.[1] ?? email)
          .trim()
          .toLowerCase(),
        name: cleanLine(cn, MAX_NAME_LENGTH),
        rsvp:
          Object.keys(PARTICIPATION_STATUSES).find(
            rsvp => PARTICIPATION_STATUSES[rsvp] === partstat.toUpperCase(),
          ) ?? 'pending',
      };
    })
    .filter(({address}) => isEmailAddress(address));
}
