import createDomPurify from 'dompurify';
import {JSDOM, VirtualConsole} from 'jsdom';
import {filterCss} from './filterCss.js';
import {toContentIdUrl} from './inlineImages.js';
import {markQuotedHistory} from './markQuotedHistory.js';
import {escapeHtml} from './textConversion.js';

const PURIFY_OPTIONS = {
  WHOLE_DOCUMENT: true,
  RETURN_DOM: true,
  // Leaves out SVG and MathML, which have their own ways to load resources.
  USE_PROFILES: {html: true},
  ALLOW_DATA_ATTR: false,
  FORBID_TAGS:
    'audio button datalist dialog form input optgroup option select source template textarea title track video'.split(
      ' ',
    ),
  FORBID_ATTR: [
    'action',
    'background',
    'download',
    'popover',
    'poster',
    'srcset',
  ],
};

const LINK_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
const REMOTE_URL_PATTERN = /^https?:\/\//i;
const EMBEDDED_IMAGE_URL_PATTERN = /^data:image\/(png|jpe?g|gif|webp);/i;

function createPolicy(allowRemoteImages) {
  const findings = {hasRemoteImages: false, hasOwnColors: false};
  return {
    findings,
    checkImageUrl(url) {
      const isRemote = REMOTE_URL_PATTERN.test(url);
      findings.hasRemoteImages ||= isRemote;
      return isRemote
        ? allowRemoteImages
        : EMBEDDED_IMAGE_URL_PATTERN.test(url);
    },
    reportOwnColor() {
      findings.hasOwnColors = true;
    },
  };
}

function filterImageSource(source, policy) {
  if (/^cid:/i.test(source)) {
    return toContentIdUrl(source.slice('cid:'.length));
  }
  const url = source.replace(/^\/\//, 'https://');
  return policy.checkImageUrl(url) ? url : '';
}

/** Each returns the value to keep, or an empty string to drop the attribute. */
const ATTRIBUTE_FILTERS = new Map([
  ['style', filterCss],
  ['src', filterImageSource],
  ['href', url => (LINK_URL_PATTERN.test(url) ? url : '')],
]);

function addPolicyHooks(purifier, policy) {
  purifier.addHook('uponSanitizeElement', (element, {tagName}) => {
    if (tagName === 'style') {
      element.textContent = filterCss(element.textContent, policy);
    }
  });
  purifier.addHook('uponSanitizeAttribute', (element, attribute) => {
    const filterValue = ATTRIBUTE_FILTERS.get(attribute.attrName);
    if (filterValue) {
      attribute.attrValue = filterValue(attribute.attrValue, policy);
      attribute.keepAttr = attribute.attrValue !== '';
    } else if (['color', 'bgcolor'].includes(attribute.attrName)) {
      policy.reportOwnColor();
    }
  });
  purifier.addHook('afterSanitizeAttributes', element => {
    if (element.hasAttribute('href')) {
      element.setAttribute('rel', 'noopener noreferrer');
    }
  });
}

/** A fragment has no `<body>`, so a `<div>` takes over its styling. */
function serializeBody(body, policy) {
  const backgroundColor = body.getAttribute('bgcolor');
  const style =
    (backgroundColor
      ? filterCss(`background-color:${backgroundColor}`, policy)
      : '') + (body.getAttribute('style') ?? '');
  return style
    ? `<div style="${escapeHtml(style)}">${body.innerHTML}</div>`
    : body.innerHTML;
}

/**
 * Returns `{html, hasQuotedText, hasRemoteImages, hasOwnColors}`, where `html` is a fragment that runs
 * no script and loads nothing but the images that `allowRemoteImages` permits.
 */
export function sanitizeHtml(
  untrustedHtml,
  {allowRemoteImages = false, allowStyleSheets = true, markQuotes = true} = {},
) {
  // A window of its own, because a reused one keeps every document that it has parsed.
  const {window} = new JSDOM('', {virtualConsole: new VirtualConsole()});
  try {
    const policy = createPolicy(allowRemoteImages);
    const purifier = createDomPurify(window);
    addPolicyHooks(purifier, policy);
    const root = purifier.sanitize(untrustedHtml, PURIFY_OPTIONS);

    const styleSheets = [...root.querySelectorAll('style')];
    styleSheets.forEach(element => element.remove());
    const body = root.querySelector('body');
    const hasQuotedText = markQuotes && markQuotedHistory(body);
    const styleHtml = allowStyleSheets
      ? styleSheets.map(element => element.outerHTML).join('')
      : '';
    return {
      html: styleHtml + serializeBody(body, policy).trim(),
      hasQuotedText,
      ...policy.findings,
    };
  } finally {
    window.close();
  }
}
