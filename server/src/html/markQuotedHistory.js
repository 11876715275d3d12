import {isAttribution} from '../text/quotedText.js';

const QUOTE_SELECTOR =
  'blockquote[type="cite"], blockquote.gmail_quote, .yahoo_quoted, .protonmail_quote';
const OUTLOOK_HEADER_SELECTOR = '#appendonsend, #divRplyFwdMsg';
const MAX_ATTRIBUTION_LENGTH = 200;

function listSiblings(node, direction) {
  const siblings = [];
  for (let sibling = node[direction]; sibling; sibling = sibling[direction]) {
    siblings.push(sibling);
  }
  return siblings;
}

/** The nodes of `root` that lie wholly on one side of `node`, nearest first. */
function listNodesBeside(node, root, direction) {
  return node === root
    ? []
    : [
        ...listSiblings(node, direction),
        ...listNodesBeside(node.parentNode, root, direction),
      ];
}

function getTextBeside(node, root, direction) {
  return listNodesBeside(node, root, direction)
    .map(sibling => sibling.textContent)
    .join('')
    .trim();
}

function findAttribution(quote) {
  const node = listSiblings(quote, 'previousSibling').find(sibling =>
    sibling.textContent.trim(),
  );
  const isOneLine =
    node?.children &&
    !node.querySelector('div, p') &&
    node.textContent.length <= MAX_ATTRIBUTION_LENGTH;
  return isOneLine && isAttribution(node.textContent) ? node : undefined;
}

/** The first quote that nothing follows except a signature. */
function findTrailingQuote(root) {
  return [...root.querySelectorAll(QUOTE_SELECTOR)].find(quote =>
    /^(--|$)/.test(getTextBeside(quote, root, 'nextSibling')),
  );
}

function listHistoryElements(root) {
  const outlookHeader = root.querySelector(OUTLOOK_HEADER_SELECTOR);
  if (outlookHeader && !outlookHeader.closest(QUOTE_SELECTOR)) {
    const followingNodes = listNodesBeside(outlookHeader, root, 'nextSibling');
    return [
      outlookHeader,
      ...followingNodes.filter(node => node.nodeType === node.ELEMENT_NODE),
    ];
  }
  const quote = findTrailingQuote(root);
  return quote ? [findAttribution(quote), quote].filter(Boolean) : [];
}

/** Sets `data-quoted` on the history that follows the author's text. Returns whether there is any. */
export function markQuotedHistory(root) {
  const elements = listHistoryElements(root);
  if (
    elements.length === 0 ||
    !getTextBeside(elements[0], root, 'previousSibling')
  ) {
    return false;
  }
  elements.forEach(element => element.setAttribute('data-quoted', ''));
  return true;
}
