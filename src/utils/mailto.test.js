import {createMailtoDraft} from './mailto';

test('createMailtoDraft reads the recipients and subject', () => {
  const draft = createMailtoDraft(
    'mailto:a%2Bshop@x.example?cc=b@y.example&Subject=Order%2012',
  );

  expect(draft).toMatchObject({
    to: ['a+shop@x.example'],
    cc: ['b@y.example'],
    subject: 'Order 12',
  });
});

test('createMailtoDraft escapes markup in the body', () => {
  const draft = createMailtoDraft('mailto:a@x.example?body=%3Cb%3Ehi');

  expect(draft.bodyHtml).toBe('<p>&lt;b&gt;hi</p>');
});
