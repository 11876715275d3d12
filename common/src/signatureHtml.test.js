import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SIGNATURE_LAYOUTS} from './schemas/signatures.js';
import {getLinkLabel, renderSignatureHtml} from './signatureHtml.js';

const SIGNATURE = {name: 'Maya Lind', title: '', phone: '', links: []};

for (const layout of SIGNATURE_LAYOUTS) {
  test(`renderSignatureHtml escapes every field in the ${layout} layout`, () => {
    const markup = '"><script>';
    const signature = {
      layout,
      name: markup,
      title: markup,
      phone: markup,
      links: [`https://a.example/${markup}`],
    };

    assert.doesNotMatch(renderSignatureHtml(signature, null), /<script/);
  });

  test(`renderSignatureHtml has an image in the ${layout} layout only with a photo`, () => {
    assert.match(
      renderSignatureHtml({...SIGNATURE, layout}, 'cid:photo'),
      /<img src="cid:photo"/,
    );
    assert.doesNotMatch(
      renderSignatureHtml({...SIGNATURE, layout}, null),
      /<img/,
    );
  });
}

test('getLinkLabel names a well-known site', () => {
  assert.equal(getLinkLabel('https://www.linkedin.com/in/maya'), 'LinkedIn');
});

test('getLinkLabel shortens any other link to its host', () => {
  assert.equal(
    getLinkLabel('https://www.harbor.example/work?page=2'),
    'harbor.example',
  );
});
