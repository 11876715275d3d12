import {CssSyntaxError, parse} from 'postcss';

/** An allow list, because `image-set()`, `src()` and others fetch without `url()`. */
const ALLOWED_FUNCTION_PATTERN =
  /^(rgba?|hsla?|calc|min|max|clamp|var|rect|minmax|repeat|rotate|(scale|translate)[xy]?|(repeating-)?(linear|radial)-gradient|)$/i;
const URL_FUNCTION_PATTERN = /url\(\s*(["']?)([^\s"'()]+)\1\s*\)/gi;
const IMAGE_PROPERTY_PATTERN = /^(background|list-style)(-image)?$/i;
const COLOR_PROPERTY_PATTERN =
  /^(color|background(-color|-image)?|-webkit-text-fill-color)$/i;
const NEUTRAL_COLOR_PATTERN =
  /^(inherit|unset|none|transparent|currentcolor)$/i;
/** The view is as tall as its content, so content as tall as the view would grow without end. */
const VIEWPORT_HEIGHT_PATTERN = /\d[sld]?v(h|max)\b/i;

function hasOnlyAllowedFunctions(value) {
  const textsBeforeParentheses = value.split('(').slice(0, -1);
  return textsBeforeParentheses.every(text =>
    ALLOWED_FUNCTION_PATTERN.test(text.split(/[^\w-]/).at(-1)),
  );
}

function isAllowedDeclaration({prop, value}, policy) {
  const urls = [...value.matchAll(URL_FUNCTION_PATTERN)].map(match => match[2]);
  return (
    // An escape can spell any function name.
    !`${prop}${value}`.includes('\\') &&
    !VIEWPORT_HEIGHT_PATTERN.test(value) &&
    hasOnlyAllowedFunctions(value.replace(URL_FUNCTION_PATTERN, ' ')) &&
    urls.every(
      url => IMAGE_PROPERTY_PATTERN.test(prop) && policy.checkImageUrl(url),
    )
  );
}

// Mail with its own colors is always shown on white, so its dark-scheme rules must not apply.
function isAllowedAtRule({name, params}) {
  return (
    /^(media|supports)$/i.test(name) &&
    !/prefers-color-scheme\s*:\s*dark/i.test(params)
  );
}

// Rebuilt from the checked parts alone, so comments and other raw source never pass through.
function serializeNode(node, policy) {
  if (node.type === 'rule') {
    return `${node.selector}{${serializeNodes(node.nodes, policy)}}`;
  }
  if (node.type === 'atrule' && isAllowedAtRule(node)) {
    return `@${node.name} ${node.params}{${serializeNodes(node.nodes ?? [], policy)}}`;
  }
  if (node.type !== 'decl' || !isAllowedDeclaration(node, policy)) {
    return '';
  }
  if (
    COLOR_PROPERTY_PATTERN.test(node.prop) &&
    !NEUTRAL_COLOR_PATTERN.test(node.value)
  ) {
    policy.reportOwnColor();
  }
  return `${node.prop}:${node.value}${node.important ? ' !important' : ''};`;
}

/** Where its error recovery differs from postcss's, a browser could find rules inside a prelude. */
function hasPlainPrelude({selector, params, prop}) {
  return !/[{};@]/.test(selector ?? params ?? prop ?? '');
}

function serializeNodes(nodes, policy) {
  return nodes
    .filter(hasPlainPrelude)
    .map(node => serializeNode(node, policy))
    .join('');
}

function parseNodes(css) {
  try {
    // `map: false` keeps postcss from reading a file that a sourceMappingURL comment names.
    return parse(css, {map: false}).nodes;
  } catch (error) {
    if (error instanceof CssSyntaxError) {
      return undefined;
    }
    throw error;
  }
}

/**
 * Returns a style sheet or a `style` attribute without anything that makes a request, except images
 * that `policy.checkImageUrl` accepts.
 */
export function filterCss(untrustedCss, policy) {
  const css = untrustedCss.replace(/<!--|-->|\s/g, ' ');
  // As in a browser, a typo in a `style` attribute costs only its own declaration.
  const declarations = css.includes('{') ? [] : css.split(';');
  const nodes =
    parseNodes(css) ??
    declarations.flatMap(declaration => parseNodes(declaration) ?? []);
  return serializeNodes(nodes, policy).replaceAll('<', '\\3c ');
}
