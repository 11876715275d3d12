import {purgeAccount, purgeUser} from './purge.js';

export const jobs = {purgeAccount, purgeUser};
