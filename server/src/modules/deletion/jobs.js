import {purgeAccount, purgeUser} from './deletion.js';

export const jobs = {purgeAccount, purgeUser};
