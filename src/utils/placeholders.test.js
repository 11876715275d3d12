import {fillPlaceholders, findPlaceholders} from './placeholders';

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
