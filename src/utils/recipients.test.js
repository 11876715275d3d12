import fc from 'fast-check';
import {isRecipientComplete, parseRecipients} from './recipients';

const getAddresses = text => parseRecipients(text).map(({address}) => address);

test.each([
  'Ann <a@x.example>; b@y.example,',
  'a@x.example b@y.example',
  ' A@X.example \r\n\tb@y.example.',
  'mailto:a@x.example, <b@y.example>',
  '"Lee, Ann" <a@x.example>, Bob (b@y.example)',
  'Lee, Ann <a@x.example>; Ray, Bob <b@y.example>',
  "'a@x.example'; 'b@y.example'",
  '\u202aa@x.example\u202c，b@y.example',
])('parseRecipients finds both addresses in %j', text => {
  expect(getAddresses(text)).toEqual(['a@x.example', 'b@y.example']);
});

test('parseRecipients keeps a name that contains a comma', () => {
  expect(parseRecipients('"Lee, Ann" <a@x.example>')).toEqual([
    {address: 'a@x.example', name: 'Lee, Ann'},
  ]);
});

test.each(['bob', 'ann lee@x.example'])(
  'parseRecipients keeps %j whole instead of guessing',
  text => {
    expect(getAddresses(`${text}, b@y.example`)).toEqual([text, 'b@y.example']);
  },
);

test('parseRecipients returns every address of a list, whatever its separator', () => {
  const address = fc.stringMatching(
    /^[a-z][a-z0-9+_-]{0,8}@[a-z]{1,8}\.example$/,
  );
  const separator = fc.constantFrom(',', ', ', '; ', ' ', '\n', '\r\n', '\t');

  fc.assert(
    fc.property(fc.array(address), separator, (addresses, separatorText) => {
      expect(getAddresses(addresses.join(separatorText))).toEqual(addresses);
    }),
    {seed: 1},
  );
});

test.each([
  ['a@x.example,', true],
  ['a@x.example ', true],
  ['Ann <a@x.example>', true],
  ['a@x.exa', false],
  ['Ann ', false],
  ['"Lee,', false],
])('isRecipientComplete(%j) is %s', (text, expected) => {
  expect(isRecipientComplete(text)).toBe(expected);
});
