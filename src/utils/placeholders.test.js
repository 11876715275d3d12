import {fillPlaceholders, findPlaceholders, getFirstName} from './placeholders';

test.each([
  ['Maya Lind', 'Maya'],
  ['Lind, Maya', 'Maya'],
  ['Dr. Maya Lind', 'Maya'],
  ['Maya Lind, PhD', 'Maya'],
  ['maya@lind.example', ''],
  [undefined, ''],
])('getFirstName(%j) is %j', (displayName, expected) => {
  expect(getFirstName(displayName)).toBe(expected);
});

test('fillPlaceholders escapes a value in the body and not in the subject', () => {
  const content = {subject: '{my business}', bodyHtml: '<p>{My business}</p>'};

  expect(
    fillPlaceholders(content, new Map([['my business', 'A & <B>']])),
  ).toEqual({
    subject: 'A & <B>',
    bodyHtml: '<p>A &amp; &lt;B&gt;</p>',
  });
});

test('findPlaceholders lists each placeholder once', () => {
  expect(
    findPlaceholders({
      subject: 'Invoice {number}',
      bodyHtml: '<p>{number} for {<b>amount</b>}</p>',
    }),
  ).toEqual(['{number}', '{amount}']);
});
