import {object} from 'yup';
import {localPartField} from './mailboxes.js';

export const aliasSchema = object({localPart: localPartField});
