import {WEBSITE_DESIGNS} from '@firmpost/common/schemas/websites';
import {readStylesheet, renderView} from '../../views.js';

const MAX_DESCRIPTION_LENGTH = 160;
const graphemeSegmenter = new Intl.Segmenter();

const splitGraphemes = text =>
  Array.from(graphemeSegmenter.segment(text), ({segment}) => segment);

/** A design sets a longer headline in a smaller size. */
function getHeadlineSize({length}) {
  if (length > 70) {
    return 'long';
  }
  return length > 30 ? 'medium' : 'short';
}

function createDescription({businessName, tagline}, paragraphs) {
  const graphemes = splitGraphemes(
    paragraphs[0] || tagline || `Get in touch with ${businessName}.`,
  );
  return graphemes.length > MAX_DESCRIPTION_LENGTH
    ? `${graphemes.slice(0, MAX_DESCRIPTION_LENGTH - 1).join('')}…`
    : graphemes.join('');
}

/** Returns the page for `content`. `links` is `{url, contactAddress, bookingUrl, logoSource, logoUrl}`. */
export function renderSite(content, links) {
  const {design, businessName, tagline, about} = content;
  const colors = WEBSITE_DESIGNS[design];
  const headline = tagline || businessName;
  const paragraphs = about.split(/\n\s*\n/).filter(Boolean);
  const initial = splitGraphemes(businessName)[0].toUpperCase();
  const faviconSvg = renderView('sites/favicon', {initial, ...colors});

  return renderView(`sites/${design}`, {
    ...links,
    businessName,
    tagline,
    headline,
    headlineSize: getHeadlineSize(headline),
    paragraphs,
    initial,
    title: tagline ? `${businessName} · ${tagline}` : businessName,
    description: createDescription(content, paragraphs),
    themeColor: colors.background,
    faviconUrl:
      links.logoSource ??
      `data:image/svg+xml;base64,${Buffer.from(faviconSvg).toString('base64')}`,
    styles: readStylesheet('sites/base') + readStylesheet(`sites/${design}`),
  });
}
