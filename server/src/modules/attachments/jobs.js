import {scanAttachments} from './scanAttachments.js';
import {deleteAbandonedUploads} from './uploads.js';

export const jobs = {scanAttachments, deleteAbandonedUploads};

export const cronSchedules = {deleteAbandonedUploads: '20 3 * * *'};
