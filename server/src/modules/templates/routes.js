import {templateSchema} from '@firmpost/common/schemas/templates';
import {registerCollectionRoutes} from '../../http/registerCollectionRoutes.js';
import {
  createTemplate,
  deleteTemplate,
  listTemplates,
  updateTemplate,
} from './templates.js';

export function registerRoutes(app, context) {
  registerCollectionRoutes(app, context, {
    path: '/templates',
    schema: templateSchema,
    listRecords: listTemplates,
    createRecord: createTemplate,
    updateRecord: updateTemplate,
    deleteRecord: deleteTemplate,
  });
}
