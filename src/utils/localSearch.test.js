import {findMatchingRows} from './localSearch';

const ROW = {
  threadId: 'thread',
  folder: 'inbox',
  fromAddress: 'zoe@cafe.example',
  to: ['maya@harbor.example'],
  cc: [],
  bcc: [],
  displayNames: {'zoe@cafe.example': 'Zoë Brun'},
  subject: 'Counter',
  snippet: 'Hello',
  unreadCount: 1,
  attachmentCount: 0,
};
const THREAD = {
  id: 'thread',
  messages: [
    {
      ...ROW,
      bodyHtml: '<p>Hello, <b>wal</b>nut 見積書です</p>',
      attachments: [],
    },
  ],
};

test.each([
  'ZOE brun',
  'walnut',
  '見積',
  'from:brun',
  'to:maya count',
  'is:unread',
])('findMatchingRows matches %j', q => {
  expect(findMatchingRows([ROW], [THREAD], {q})).toEqual([ROW]);
});

test.each(['oak', 'from:maya', 'has:attachment', 'walnut oak'])(
  'findMatchingRows does not match %j',
  q => {
    expect(findMatchingRows([ROW], [THREAD], {q})).toEqual([]);
  },
);

test('findMatchingRows leaves Trash out of a search of all mail', () => {
  expect(
    findMatchingRows([{...ROW, folder: 'trash'}], [], {q: 'counter'}),
  ).toEqual([]);
});
