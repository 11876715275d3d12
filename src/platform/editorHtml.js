/** The editor parses a value as HTML only when it is inside `<html>`. */
export function wrapFragment(fragment) {
  return fragment ? `<html>${fragment}</html>` : '';
}

/** Returns the editor's `html` without its `<html>` wrapper, or '' when it holds only blank lines. */
export function unwrapFragment(html) {
  const fragment = html.replace(/^\s*<html>|<\/html>\s*$/g, '').trim();
  const isBlank = fragment.replace(/<\/?p>|<br\s*\/?>/g, '').trim() === '';
  return isBlank ? '' : fragment;
}
