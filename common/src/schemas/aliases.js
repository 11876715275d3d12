import {boolean, object} from 'yup';
import {localPartField} from './mailboxes.js';

export const aliasSchema = object({localPart: localPartField});

export const aliasToggleSchema = object({
  enabled: boolean().required('validation.required'),
});
