import {MAX_TEMPLATE_COUNT} from '@firmpost/common/limits/writing';
import {ConflictError, NotFoundError} from '../../errors.js';
import {emitToMailbox} from '../../liveEvents.js';
import {runWithMailboxLock} from '../storage/index.js';
import {PRELOADED_TEMPLATES} from './preloadedTemplates.js';
import {
  countTemplates,
  deleteTemplateRow,
  insertTemplate,
  listTemplateRows,
  reassignTemplates,
  updateTemplateRow,
} from './queries.js';

function emitTemplatesChange(context, mailboxId) {
  emitToMailbox(context, mailboxId, {topic: 'templates'});
}

function createMissingTemplateError(templateId) {
  return PRELOADED_TEMPLATES.some(template => template.id === templateId)
    ? new ConflictError(
        'template_read_only',
        `Template ${templateId} is preloaded`,
      )
    : new NotFoundError('Template', templateId);
}

export async function listTemplates({db}, mailboxId) {
  return [...PRELOADED_TEMPLATES, ...(await listTemplateRows(db, mailboxId))];
}

export function createTemplate(context, mailboxId, fields) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    if (
      (await countTemplates(transaction.db, mailboxId)) >= MAX_TEMPLATE_COUNT
    ) {
      throw new ConflictError(
        'template_limit',
        `Mailbox ${mailboxId} has ${MAX_TEMPLATE_COUNT} templates`,
      );
    }
    emitTemplatesChange(transaction, mailboxId);
    return insertTemplate(transaction.db, {...fields, mailboxId});
  });
}

export async function updateTemplate(context, mailboxId, templateId, fields) {
  const template = await updateTemplateRow(
    context.db,
    {mailboxId, id: templateId},
    fields,
  );
  if (!template) {
    throw createMissingTemplateError(templateId);
  }
  emitTemplatesChange(context, mailboxId);
  return template;
}

export async function deleteTemplate(context, mailboxId, templateId) {
  if (!(await deleteTemplateRow(context.db, {mailboxId, id: templateId}))) {
    throw createMissingTemplateError(templateId);
  }
  emitTemplatesChange(context, mailboxId);
}

/** The target keeps them all, even past the limit. */
export async function transferTemplates(
  context,
  sourceMailboxId,
  targetMailboxId,
) {
  await reassignTemplates(context.db, sourceMailboxId, targetMailboxId);
  emitTemplatesChange(context, targetMailboxId);
}
