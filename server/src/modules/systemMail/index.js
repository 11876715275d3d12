export {sendSystemMail} from './sendSystemMail.js';
