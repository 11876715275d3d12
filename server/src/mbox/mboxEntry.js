import libmime from 'libmime';

/** The headers in which mail programs record a message's state. They are not part of the message. */
const STATE_HEADER_PATTERN =
  /^(X-Gmail-Labels|X-Mozilla-Status|X-Status|Status):(.*(?:\r\n[ \t].*)*)\r\n/gim;

const MOZILLA_STATUS_BITS = {read: 0x1, starred: 0x4, deleted: 0x8};

/** UTC (RFC 4155 appendix A), unless it has an offset before or after the year. */
const ENVELOPE_DATE_PATTERN =
  / ([A-Z][a-z]{2} +\d\d?) (\d\d:\d\d(?::\d\d)?) (?:([+-]\d{4}) )?(\d{4})(?: ([+-]\d{4}))?/;

function parseEnvelopeDate(envelope) {
  const match = ENVELOPE_DATE_PATTERN.exec(envelope);
  // Thunderbird writes "-" for the sender, and the time at which it saved the message.
  if (!match || envelope.startsWith('From - ')) {
    return undefined;
  }
  const [, day, time, offsetBeforeYear, year, offsetAfterYear] = match;
  return new Date(
    `${day} ${year} ${time} ${offsetBeforeYear ?? offsetAfterYear ?? '+0000'}`,
  );
}

/** Of a repeated header the first counts, since any later one came from the sender. */
function extractStateHeaders(message) {
  const blankLineIndex = message.indexOf('\r\n\r\n');
  const headerLength =
    blankLineIndex < 0 ? message.length : blankLineIndex + '\r\n'.length;
  const stateHeaders = {};
  const header = message
    .slice(0, headerLength)
    .replace(STATE_HEADER_PATTERN, (field, name, value) => {
      stateHeaders[name.toLowerCase()] ??= value.replaceAll('\r\n', '').trim();
      return '';
    });
  return {
    stateHeaders,
    raw: Buffer.from(header + message.slice(headerLength), 'latin1'),
  };
}

/** Mail with no recorded state counts as read. */
function parseState(headers) {
  if ('x-gmail-labels' in headers) {
    const labels = libmime
      .decodeWords(headers['x-gmail-labels'])
      // A quoted label is one of the user's own that contains a comma.
      .replace(/"[^"]*"/g, '')
      .split(',')
      .map(label => label.trim());
    return {
      labels,
      isRead: !labels.includes('Unread'),
      isStarred: labels.includes('Starred'),
    };
  }
  if ('x-mozilla-status' in headers) {
    const bits = Number.parseInt(headers['x-mozilla-status'], 16);
    const hasBit = name => Boolean(bits & MOZILLA_STATUS_BITS[name]);
    return {
      isRead: hasBit('read'),
      isStarred: hasBit('starred'),
      isDeleted: hasBit('deleted'),
    };
  }
  const {status = 'R', 'x-status': flags = ''} = headers;
  return {
    isRead: status.includes('R'),
    isStarred: flags.includes('F'),
    isDeleted: flags.includes('D'),
  };
}

/** Parses the `text` of an entry from `splitMbox` into `{raw, receivedAt?, labels?, isRead, isStarred, isDeleted?}`. */
export function parseMboxEntry(text) {
  const [envelope] = text.split('\n', 1);
  const message = text
    .slice(envelope.length + 1)
    .replace(/\r?\n/g, '\r\n')
    .replace(/^>(>*From )/gm, '$1')
    .replace(/\r\n\r\n$/, '\r\n');
  const {raw, stateHeaders} = extractStateHeaders(message);
  return {
    raw,
    receivedAt: parseEnvelopeDate(envelope),
    ...parseState(stateHeaders),
  };
}

function formatEnvelopeDate(date) {
  const [weekday, day, month, year, time] = date.toUTCString().split(/,? /);
  return `${weekday} ${month} ${day} ${time} ${year}`;
}

/** The inverse of `parseMboxEntry`, in the mboxrd variant. */
export function formatMboxEntry({raw, receivedAt, labels, isRead, isStarred}) {
  const allLabels = [
    ...labels,
    isRead ? 'Opened' : 'Unread',
    ...(isStarred ? ['Starred'] : []),
  ];
  const message = raw
    .toString('latin1')
    .replaceAll('\r\n', '\n')
    .replace(/^>*From /gm, '>$&');
  const lines = [
    `From MAILER-DAEMON ${formatEnvelopeDate(receivedAt)}`,
    `X-Gmail-Labels: ${allLabels.join(',')}`,
    `Status: ${isRead ? 'RO' : 'O'}`,
    `X-Status: ${isStarred ? 'F' : ''}`,
    message.endsWith('\n') ? message : `${message}\n`,
  ];
  return Buffer.from(`${lines.join('\n')}\n`, 'latin1');
}
