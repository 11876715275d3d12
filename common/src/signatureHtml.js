import {encode} from 'html-entities';

const SITE_NAMES = {
  'facebook.com': 'Facebook',
  'github.com': 'GitHub',
  'instagram.com': 'Instagram',
  'linkedin.com': 'LinkedIn',
  'tiktok.com': 'TikTok',
  'wa.me': 'WhatsApp',
  'x.com': 'X',
  'youtube.com': 'YouTube',
};

const ACCENT_COLOR = '#FFC933';
const FONT_STYLE =
  'font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';
// Text on the page inherits its color, so that it follows the reader's light or dark theme.
const PAGE_STYLES = {name: '', detail: 'opacity:0.75', link: ''};
const BANNER_STYLES = {
  name: 'color:#FFFFFF',
  detail: 'color:#CBD5E8',
  link: `color:${ACCENT_COLOR}`,
};

/** The diameter of the photo in each layout, in pixels. */
export const PHOTO_SIZES = {classic: 56, centered: 60, banner: 56, minimal: 36};

/** Returns the short text of a signature's link: a well-known site's name, or its host. */
export function getLinkLabel(url) {
  const [host, section] = url
    .replace(/^(https?:\/\/(www\.)?|mailto:|tel:)/i, '')
    .split(/[/?#]/);
  return section === 'book'
    ? 'Book a meeting'
    : (SITE_NAMES[host.toLowerCase()] ?? host);
}

function renderDetails({name, title, phone, links}, styles) {
  const renderLine = (html, style) =>
    html &&
    `<div style="${FONT_STYLE};font-size:13px;line-height:19px;${style}">${html}</div>`;
  const renderLink = url =>
    `<a href="${encode(url)}" style="font-weight:600;text-decoration:none;${styles.link}">${encode(getLinkLabel(url))}</a>`;
  return [
    renderLine(encode(name), `font-size:15px;font-weight:600;${styles.name}`),
    renderLine(encode(title), styles.detail),
    renderLine(encode(phone), styles.detail),
    renderLine(links.map(renderLink).join(' · '), styles.link),
  ].join('');
}

function renderTable(cellsHtml, style = '') {
  return `<table role="presentation" cellpadding="0" cellspacing="0" border="0" style="margin-top:16px;${style}"><tr>${cellsHtml}</tr></table>`;
}

const renderCell = (html, style) =>
  html && `<td valign="middle" style="${style}">${html}</td>`;

const LAYOUTS = {
  classic: (signature, photo) =>
    renderTable(
      renderCell(photo, 'padding-right:12px') +
        renderCell(
          renderDetails(signature, PAGE_STYLES),
          `padding-left:12px;border-left:2px solid ${ACCENT_COLOR}`,
        ),
    ),
  centered: (signature, photo) =>
    renderTable(
      renderCell(
        (photo && `<div style="padding-bottom:8px">${photo}</div>`) +
          renderDetails(signature, PAGE_STYLES),
        `text-align:center;padding:0 12px 10px;border-bottom:2px solid ${ACCENT_COLOR}`,
      ),
    ),
  banner: (signature, photo) =>
    renderTable(
      renderCell(renderDetails(signature, BANNER_STYLES), 'padding:16px') +
        renderCell(photo, 'padding:16px 16px 16px 8px'),
      'background-color:#2C3D5B;border-radius:12px',
    ),
  minimal: (signature, photo) =>
    renderTable(
      renderCell(photo, 'padding:10px 10px 0 0;vertical-align:top') +
        renderCell(renderDetails(signature, PAGE_STYLES), 'padding-top:10px'),
      'border-top:1px solid #C9D2E3',
    ),
};

/** Returns `signature` as a table with inline styles, which mail clients keep. `photoSource` may be null. */
export function renderSignatureHtml(signature, photoSource) {
  const size = PHOTO_SIZES[signature.layout];
  const photo = photoSource
    ? `<img src="${encode(photoSource)}" alt="" width="${size}" height="${size}" style="display:block;margin:0 auto;border-radius:50%">`
    : '';
  return LAYOUTS[signature.layout](signature, photo);
}
