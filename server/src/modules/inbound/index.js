export {createSmtpServer} from './createSmtpServer.js';
