import {MAX_ABOUT_LENGTH} from '@firmpost/common/limits/websites';

export const SAMPLE_WEBSITE = {
  design: 'studio',
  businessName: 'Harbor & Pine',
  tagline: 'Rooms made to be lived in.',
  about: [
    'We design and build kitchens, lofts and shops in solid timber, from the first sketch to the last coat of oil.',
    'Everything is made in our workshop on Mill Lane and fitted by the same three people who built it. Tell us about your space, and we’ll come and measure it for free.',
  ].join('\n\n'),
};

export const LONG_WEBSITE = {
  businessName:
    'Featherstonehaugh, Wolfeschlegelsteinhausenbergerdorff & Partners Chartered Surveyors',
  tagline:
    'Independent valuations, party wall agreements, boundary disputes and building surveys for homeowners, landlords and developers across three counties',
  about: `${SAMPLE_WEBSITE.about}\n\nhttps://example.com/${'a'.repeat(120)}\n\n`
    .repeat(20)
    .slice(0, MAX_ABOUT_LENGTH),
};

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240" viewBox="0 0 48 48">
  <circle cx="24" cy="24" r="24" fill="#34513F"/>
  <path fill="#F6EFE2" d="M24 8l8 12h-4l7 11h-9v8h-4v-8h-9l7-11h-4z"/>
</svg>`;

/** Publishes `content` through the API of a forked dev server, and resolves to the website. */
export async function publishWebsite(server, user, content) {
  await server.requestApi(user, 'PUT', '/website', content);
  return server.requestApi(user, 'POST', '/website/publish');
}
