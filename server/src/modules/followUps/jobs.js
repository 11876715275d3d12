import {sendFollowUpReminder} from './reminders.js';

export const jobs = {sendFollowUpReminder};
