import {boolean, object} from 'yup';
import {MAX_NAME_LENGTH} from '../limits/accounts.js';
import {MAX_PHONE_LENGTH, MAX_SIGNATURE_LINK_COUNT} from '../limits/writing.js';
import {
  createChoiceField,
  createIdField,
  createListField,
  createNameField,
  createSingleLineField,
} from './fields.js';
import {createUrlField} from './links.js';

export const SIGNATURE_LAYOUTS = ['classic', 'centered', 'banner', 'minimal'];

export const signatureSchema = object({
  layout: createChoiceField(SIGNATURE_LAYOUTS).default('classic'),
  name: createNameField('validation.displayNameRequired'),
  title: createSingleLineField()
    .max(MAX_NAME_LENGTH, 'validation.nameTooLong')
    .default(''),
  phone: createSingleLineField()
    .max(MAX_PHONE_LENGTH, 'validation.phoneInvalid')
    .matches(/\d/, {
      message: 'validation.phoneInvalid',
      excludeEmptyString: true,
    })
    .default(''),
  links: createListField(
    createUrlField(),
    MAX_SIGNATURE_LINK_COUNT,
    'validation.tooManyLinks',
  ).default([]),
  photoId: createIdField().nullable().default(null),
  isDefault: boolean().default(false),
});
