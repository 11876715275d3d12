const ENTITIES = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': ' ',
};

export function convertHtmlToText(html) {
  return html
    .replace(/<(head|style)\b.*?<\/\1>/gs, '')
    .replace(/<\/(p|div|li)>|<br\s*\/?>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&#?\w+;/g, entity => ENTITIES[entity] ?? entity)
    .trim();
}

export function convertTextToHtml(text) {
  const escapedText = text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  return text ? `<p>${escapedText.replaceAll('\n', '</p><p>')}</p>` : '';
}
