import {compile} from 'html-to-text';

/** The conversion runs on the event loop, so its input and recursion are bounded. */
const MAX_CONVERTED_TAG_COUNT = 20_000;
const MAX_CONVERTED_DEPTH = 200;
/** Each level of indentation rewrites every line inside it. */
const MAX_INDENTATION_DEPTH = 6;

const LINE_OPTIONS = {leadingLineBreaks: 1, trailingLineBreaks: 1};
const INDENTING_FORMATS = {
  blockquote: 'blockquote',
  ol: 'orderedList',
  ul: 'unorderedList',
};

const HTML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};
const URL_PATTERN = /(https?:\/\/[^\s<>"]{0,2000}[^\s<>"'.,;:!?)\]])/;

function formatIndentedBlock(element, walk, builder, options) {
  let depth = 0;
  for (let node = element; node; node = node.parent) {
    depth += Object.hasOwn(INDENTING_FORMATS, node.name) ? 1 : 0;
  }
  const {formatters} = builder.options;
  if (depth <= MAX_INDENTATION_DEPTH) {
    formatters[INDENTING_FORMATS[element.name]](
      element,
      walk,
      builder,
      options,
    );
  } else {
    element.children.forEach(child =>
      formatters.block({children: [child]}, walk, builder, LINE_OPTIONS),
    );
  }
}

function createConverter(linkOptions) {
  return compile({
    wordwrap: false,
    limits: {maxDepth: MAX_CONVERTED_DEPTH},
    formatters: {indentedBlock: formatIndentedBlock},
    selectors: [
      ...Object.keys(INDENTING_FORMATS).map(selector => ({
        selector,
        format: 'indentedBlock',
      })),
      {selector: 'a', options: linkOptions},
      ...['img', 'title', 'style', 'script'].map(selector => ({
        selector,
        format: 'skip',
      })),
      ...['p', 'td', 'th', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(
        selector => ({
          selector,
          format: 'block',
          options: LINE_OPTIONS,
        }),
      ),
    ],
  });
}

const convertWithLinks = createConverter({hideLinkHrefIfSameAsText: true});
const convertWithoutLinks = createConverter({ignoreHref: true});

export function convertHtmlToText(html, {includeLinkUrls = false} = {}) {
  const boundedHtml = html.split('<', MAX_CONVERTED_TAG_COUNT).join('<');
  return includeLinkUrls
    ? convertWithLinks(boundedHtml)
    : convertWithoutLinks(boundedHtml);
}

export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, character => HTML_ENTITIES[character]);
}

/** Escapes `text` and turns its URLs into links. Line breaks stay as they are. */
export function linkifyText(text) {
  // `split` puts each match of the capturing group at an odd index.
  return text
    .split(URL_PATTERN)
    .map(escapeHtml)
    .map((part, index) =>
      index % 2 === 1
        ? `<a href="${part}" rel="noopener noreferrer">${part}</a>`
        : part,
    )
    .join('');
}
