import {boolean, object, string} from 'yup';
import {FOLDERS, LIST_FILTERS, MOVE_TARGET_FOLDERS} from '../folders.js';
import {
  MAX_BULK_THREAD_COUNT,
  MAX_SEARCH_QUERY_LENGTH,
  MAX_UNDO_MOVE_MESSAGE_COUNT,
} from '../limits/mail.js';
import {
  createChoiceField,
  createIdField,
  createListField,
  createStringField,
} from './fields.js';

const folderField = createChoiceField(FOLDERS).nullable();

export const threadQuerySchema = object({folder: folderField});

export const messageQuerySchema = object({
  remoteImages: boolean().default(false),
});

export const searchQuerySchema = object({
  q: createStringField(text => text.trim())
    .max(MAX_SEARCH_QUERY_LENGTH, 'validation.searchTooLong')
    .default(''),
});

export const conversationListSchema = searchQuerySchema.shape({
  folder: folderField,
  filter: createChoiceField(LIST_FILTERS),
  cursor: string(),
});

export const threadSelectionSchema = object({
  threadIds: createListField(
    createIdField().required(),
    MAX_BULK_THREAD_COUNT,
    'validation.tooManyThreads',
  ).required('validation.required'),
  folder: folderField,
});

export const threadFlagsSchema = threadSelectionSchema.shape({
  isRead: boolean(),
  isStarred: boolean(),
});

export const threadMoveSchema = threadSelectionSchema.shape({
  targetFolder: createChoiceField(MOVE_TARGET_FOLDERS).required(
    'validation.required',
  ),
});

export const undoMoveSchema = object({
  moved: createListField(
    object({id: createIdField().required(), folder: folderField.required()}),
    MAX_UNDO_MOVE_MESSAGE_COUNT,
    'validation.tooManyThreads',
  ).required('validation.required'),
});
