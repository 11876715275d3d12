import {deleteUnusedMboxUpload} from './mboxUploads.js';
import {runMailImport} from './runMailImport.js';

export const jobs = {runMailImport, deleteUnusedMboxUpload};
