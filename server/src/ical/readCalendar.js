import {createHash} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {MAX_EVENT_LINE_LENGTH} from '@firmpost/common/limits/calendar';
import ICAL from 'ical.js';
import {cleanLine, cleanText} from '../text/cleanText.js';
import {createZoneResolver, findZoneByName} from './createZoneResolver.js';
import {readEvent, readSequence} from './readEvent.js';
import {readText} from './readValues.js';
import {UnreadableEventError} from './UnreadableEventError.js';

/** At three bytes a character, this fits an index entry. */
const MAX_UID_LENGTH = 800;

const COMPONENT_START_PATTERN =
  /^(?=BEGIN:(?:VEVENT|VTIMEZONE|VTODO|VJOURNAL)$)/im;
const IDENTIFYING_PROPERTIES = [
  'uid',
  'summary',
  'location',
  'dtstart',
  'dtend',
  'rrule',
];

/** Unfolds lines before decoding, since a fold can split a character (RFC 5545 section 3.1). */
export function decodeCalendar(bytes) {
  const unfoldedBytes = Buffer.from(
    bytes.toString('latin1').replace(/(\r\n|\r|\n)[ \t]/g, ''),
    'latin1',
  );
  const lines = cleanText(new TextDecoder().decode(unfoldedBytes)).split(
    /[\r\n]+/,
  );
  return lines.map(line => line.trimEnd()).join('\n');
}

export function isCalendar(text) {
  return /^BEGIN:VCALENDAR/im.test(text);
}

function findLineValue(text, name) {
  return text.match(new RegExp(`^${name}(?:;[^:\\n]*)?:(.*)`, 'im'))?.[1];
}

/** Each component is parsed alone, so that one malformed line costs only its own event. */
function splitComponents(text) {
  return text
    .split(COMPONENT_START_PATTERN)
    .slice(1)
    .map(section => {
      const name = findLineValue(section, 'BEGIN').toUpperCase();
      const endMatch = section.match(new RegExp(`^END:${name}$`, 'im'));
      return {
        name,
        text: endMatch
          ? section.slice(0, endMatch.index + endMatch[0].length)
          : section,
      };
    });
}

/** An event with no usable UID gets one from its content, so that a second import recognizes it. */
function readUid(component) {
  const uid = cleanLine(readText(component, 'uid'));
  if (uid && uid.length <= MAX_UID_LENGTH) {
    return uid;
  }
  const properties = IDENTIFYING_PROPERTIES.map(name =>
    component.getFirstProperty(name),
  );
  return createHash('sha256').update(JSON.stringify(properties)).digest('hex');
}

function parseEventComponent({name, text}, method) {
  if (name !== 'VEVENT') {
    throw new UnreadableEventError('not_an_event');
  }
  const component = ICAL.Component.fromString(text);
  // RFC 5546 sections 3.2.3 and 3.2.5 make DTSTART optional, as these only name a stored event.
  if (
    ['REPLY', 'CANCEL'].includes(method) &&
    !component.hasProperty('dtstart')
  ) {
    const [, ...content] = (
      component.getFirstProperty('recurrence-id') ??
      component.getFirstProperty('dtstamp')
    ).toJSON();
    component.addProperty(new ICAL.Property(['dtstart', ...content]));
  }
  return component;
}

/** Of two versions of one event, the higher sequence wins. Two different events cannot share a UID. */
function addToGroup(groupsByUid, component, text) {
  const uid = readUid(component);
  const group = groupsByUid.get(uid) ?? {uid, text, exceptions: []};
  groupsByUid.set(uid, group);
  if (component.hasProperty('recurrence-id')) {
    group.exceptions.push(component);
  } else if (
    !group.master ||
    readSequence(component) > readSequence(group.master)
  ) {
    Object.assign(group, {master: component, text});
  } else if (
    readSequence(component) === readSequence(group.master) &&
    text !== group.text
  ) {
    throw new UnreadableEventError('duplicate_uid');
  }
}

/**
 * Reads a result of `decodeCalendar` into `{method, events, problems}`. A problem is the
 * `{title, reason}` of something left out. Floating times are read in `timeZone`, unless the file
 * names a zone. A file with more than `maxEventCount` events gives none.
 */
export async function readCalendar(text, {timeZone, maxEventCount = Infinity}) {
  const method = findLineValue(text, 'METHOD')?.toUpperCase() ?? 'PUBLISH';
  const fileZone = findLineValue(text, 'X-WR-TIMEZONE');
  const sections = splitComponents(text);
  const zones = {
    defaultZone: (fileZone && findZoneByName(fileZone)) || timeZone,
    resolveZone: createZoneResolver(
      sections
        .filter(({name}) => name === 'VTIMEZONE')
        .map(section => section.text),
    ),
  };
  const groupsByUid = new Map();
  const events = [];
  const problems = [];

  /** Yields to the event loop after each item, so that a large file delays no request. */
  async function readEach(items, readItem) {
    for (const item of items) {
      try {
        readItem(item);
      } catch (error) {
        const title = findLineValue(item.text, 'SUMMARY') ?? '';
        problems.push({
          title: cleanLine(
            title.replace(/\\([,;])/g, '$1'),
            MAX_EVENT_LINE_LENGTH,
          ),
          reason: error.reason ?? 'malformed',
        });
      }
      await setImmediate();
    }
  }

  await readEach(
    sections.filter(({name}) => name !== 'VTIMEZONE'),
    section =>
      addToGroup(
        groupsByUid,
        parseEventComponent(section, method),
        section.text,
      ),
  );
  if (groupsByUid.size <= maxEventCount) {
    await readEach(groupsByUid.values(), group =>
      events.push(readEvent(group, zones)),
    );
  }
  return {method, events, problems};
}
