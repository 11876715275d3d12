import {deliverMessage} from './deliverMessage.js';
import {deleteExpiredSendRequests} from './sendMessage.js';

export const jobs = {deliverMessage, deleteExpiredSendRequests};

export const cronSchedules = {deleteExpiredSendRequests: '40 3 * * *'};
