/** About what a search result or a link preview shows. */
export const MAX_TAGLINE_LENGTH = 160;

/** Two printed pages, which is as much as a one-page site can carry. */
export const MAX_ABOUT_LENGTH = 5000;
