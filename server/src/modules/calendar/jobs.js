import {sendEventReminders} from './reminders.js';

export const jobs = {sendEventReminders};
