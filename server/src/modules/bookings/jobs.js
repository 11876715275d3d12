import {sendBookingReminder} from './reminders.js';

export const jobs = {sendBookingReminder};
