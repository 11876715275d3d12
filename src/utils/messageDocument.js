import {lightTheme} from '../theme';

/**
 * Scales content that is wider than the screen to fit, and posts the resulting height.
 * The WebView injects it, so the document's content security policy does not apply to it.
 */
export const FIT_CONTENT_SCRIPT = `
(function () {
  var frame = document.querySelector('message-frame');
  var content = frame.firstElementChild;
  function fitContent() {
    content.style.width = '';
    var scale = Math.min(1, frame.clientWidth / content.scrollWidth) || 1;
    if (scale < 1) {
      content.style.width = content.scrollWidth + 'px';
    }
    content.style.transform = 'scale(' + scale + ')';
    var height = Math.ceil(content.scrollHeight * scale);
    frame.style.height = height + 'px';
    window.ReactNativeWebView.postMessage(String(height));
  }
  document.addEventListener('load', fitContent, true);
  document.addEventListener('error', fitContent, true);
  document.addEventListener('toggle', fitContent, true);
  window.addEventListener('resize', fitContent);
  fitContent();
})();
true;`;

function buildSecurityPolicy(allowsRemoteImages) {
  const imageSources = allowsRemoteImages ? 'data: https: http:' : 'data:';
  return `default-src 'none'; style-src 'unsafe-inline'; img-src ${imageSources}; form-action 'none'; base-uri 'none'`;
}

function buildStyles({colors, typography}, showsQuotedText) {
  return `
    html { -webkit-text-size-adjust: 100%; background: ${colors.surface}; }
    html, body { margin: 0 !important; padding: 0 !important; min-width: 0 !important; }
    body { color: ${colors.text}; font: ${typography.body.fontSize}px/1.5 -apple-system, Roboto, sans-serif; }
    message-frame { display: block; overflow: hidden; }
    message-content { display: flow-root; transform-origin: 0 0; overflow-wrap: break-word; }
    p { margin: 0 0 0.6em; }
    a { color: ${colors.info}; overflow-wrap: anywhere; }
    img:not(table img) { max-width: 100%; height: auto; }
    pre { white-space: pre-wrap; }
    blockquote { margin: 0.6em 0; padding-left: 12px; border-left: 2px solid ${colors.borderStrong}; }
    ${showsQuotedText ? '' : '[data-quoted] { display: none !important; }'}`;
}

/** Mail that sets its own colors assumes a white page, so it keeps the light theme. */
export function getMessageTheme(message, theme) {
  return message.hasOwnColors ? lightTheme : theme;
}

/** Wraps the sanitized `message.bodyHtml` in a document that allows no script, form or frame. */
export function buildMessageDocument(
  message,
  {theme, showsQuotedText, allowsRemoteImages},
) {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildSecurityPolicy(allowsRemoteImages)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<style>${buildStyles(getMessageTheme(message, theme), showsQuotedText)}</style>
</head>
<body><message-frame><message-content dir="auto">${message.bodyHtml}</message-content></message-frame></body>
</html>`;
}
