import assert from 'node:assert/strict';
import {test} from 'node:test';
import {JSDOM} from 'jsdom';
import {createHostileFragments} from '../../test/support/hostileHtml.js';
import {createLogger} from '../logger.js';
import {createHtmlSanitizer} from './createHtmlSanitizer.js';
import {sanitizeHtml} from './sanitizeHtml.js';

function getUnquotedText(html) {
  const fragment = JSDOM.fragment(sanitizeHtml(html).html);
  fragment
    .querySelectorAll('[data-quoted]')
    .forEach(element => element.remove());
  return fragment.textContent;
}

for (const [technique, fragment] of Object.entries(
  createHostileFragments('https://tracker.example'),
)) {
  test(`sanitizeHtml disarms ${technique}`, () => {
    const {html} = sanitizeHtml(`<p>Hello</p>${fragment}`);

    assert.doesNotMatch(html, /tracker\.example/);
    assert.equal(
      JSDOM.fragment(html).querySelector(
        'script, form, input, iframe, [onerror]',
      ),
      null,
    );
  });
}

test('sanitizeHtml keeps the layout and colors of a newsletter', () => {
  const {html, hasOwnColors} = sanitizeHtml(
    '<head><title>News</title><style><!-- td { padding: 4px } --></style></head><body bgcolor="#eee"><table width="600"><tr><td style="color: rgb(1, 2, 3)">Oak</td></tr></table>',
  );

  assert.equal(
    html,
    '<style>td{padding:4px;}</style><div style="background-color:#eee;"><table width="600"><tbody><tr><td style="color:rgb(1, 2, 3);">Oak</td></tr></tbody></table></div>',
  );
  assert.equal(hasOwnColors, true);
});

test('sanitizeHtml keeps the valid declarations of a style attribute with a typo', () => {
  assert.equal(
    sanitizeHtml('<p style="color:#fff; padding 4px; background:#000">Oak</p>')
      .html,
    '<p style="color:#fff;background:#000;">Oak</p>',
  );
});

test('sanitizeHtml keeps a CSS image when remote images are allowed, but no import', () => {
  const {html} = sanitizeHtml(
    '<style>@import "https://a.example/a.css"; p{background:url(https://a.example/a.png)}</style>',
    {allowRemoteImages: true},
  );

  assert.equal(
    html,
    '<style>p{background:url(https://a.example/a.png);}</style>',
  );
});

for (const [html, expected] of [
  ['<p style="color:#111">a</p>', true],
  ['<div style="background:#fff">a</div>', true],
  ['<font color="red">a</font>', true],
  ['<p style="margin:0;color:inherit">a</p>', false],
]) {
  test(`sanitizeHtml reports hasOwnColors ${expected} for ${html}`, () => {
    assert.equal(sanitizeHtml(html).hasOwnColors, expected);
  });
}

for (const [description, html, expectedText] of [
  [
    'marks Gmail history',
    '<div>Yes</div><div class="gmail_quote"><div class="gmail_attr">On 8 Jan 2027 Ann wrote:</div><blockquote class="gmail_quote">Old</blockquote></div>',
    'Yes',
  ],
  [
    'marks Apple Mail history',
    'Yes<br><blockquote type="cite">Old<blockquote type="cite">Older</blockquote></blockquote>',
    'Yes',
  ],
  [
    'marks iPhone history',
    'Yes<div><blockquote type="cite">On 8 Jan 2027 Ann wrote:</blockquote></div><blockquote type="cite">Old</blockquote>',
    'Yes',
  ],
  [
    'marks Outlook history',
    '<div>Yes</div><div id="divRplyFwdMsg">From: Ann</div><div>Old</div>',
    'Yes',
  ],
  [
    'leaves a quote that is answered below',
    'Hi<blockquote type="cite">Oak?</blockquote>Yes',
    'HiOak?Yes',
  ],
  [
    'leaves a quote that is the whole message',
    '<blockquote type="cite">Old</blockquote>',
    'Old',
  ],
  [
    'ignores a data-quoted attribute of the sender',
    'Yes<p data-quoted>Terms</p>',
    'YesTerms',
  ],
]) {
  test(`sanitizeHtml ${description}`, () => {
    assert.equal(getUnquotedText(html), expectedText);
  });
}

test('the worker pool gives up on deeply nested markup, and keeps working', async t => {
  const sanitizer = createHtmlSanitizer(createLogger('silent'));
  t.after(() => sanitizer.stop());

  const nested = await sanitizer.sanitizeHtml('<div>'.repeat(50_000));
  const ordinary = await sanitizer.sanitizeHtml('<p>Hello</p>');

  assert.deepEqual([nested, ordinary.html], [null, '<p>Hello</p>']);
});
