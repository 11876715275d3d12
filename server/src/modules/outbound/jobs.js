import {deliverMessage} from './deliverMessage.js';
import {deleteExpiredSendRequests} from './sendRequests.js';

export const jobs = {deliverMessage, deleteExpiredSendRequests};

export const cronSchedules = {deleteExpiredSendRequests: '40 3 * * *'};
