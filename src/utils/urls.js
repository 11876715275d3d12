export function removeUrlScheme(url) {
  return url.replace(/^https?:\/\//, '');
}
