import {object} from 'yup';
import {createEmailField} from './fields.js';

export const contactQuerySchema = object({address: createEmailField()});
