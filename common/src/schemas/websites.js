import {object} from 'yup';
import {MAX_NAME_LENGTH} from '../limits/accounts.js';
import {MAX_ABOUT_LENGTH, MAX_TAGLINE_LENGTH} from '../limits/websites.js';
import {
  createChoiceField,
  createIdField,
  createMultilineField,
  createNameField,
  createSingleLineField,
} from './fields.js';

/** Each design's page and ink colors, which its favicon and its thumbnail in the app use. */
export const WEBSITE_DESIGNS = {
  studio: {background: '#F6EFE2', foreground: '#34513F'},
  counsel: {background: '#14203A', foreground: '#D9B968'},
  bright: {background: '#FF6B4A', foreground: '#1F1235'},
  plain: {background: '#FFFFFF', foreground: '#161616'},
};

export const websiteDraftSchema = object({
  design: createChoiceField(Object.keys(WEBSITE_DESIGNS)).default('studio'),
  businessName: createSingleLineField()
    .max(MAX_NAME_LENGTH, 'validation.nameTooLong')
    .default(''),
  tagline: createSingleLineField()
    .max(MAX_TAGLINE_LENGTH, 'validation.taglineTooLong')
    .default(''),
  about: createMultilineField()
    .max(MAX_ABOUT_LENGTH, 'validation.aboutTooLong')
    .default(''),
  logoId: createIdField().nullable().default(null),
  contactMailboxId: createIdField().nullable().default(null),
});

export const publishedWebsiteSchema = websiteDraftSchema.shape({
  businessName: createNameField('validation.businessNameRequired'),
});
