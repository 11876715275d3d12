import {createContext, Script} from 'node:vm';
import {sanitizeHtml} from './sanitizeHtml.js';

const taskScript = new Script('runTask()');
const taskContext = createContext();

/** `vm` serves only as a timeout that interrupts synchronous code and ignores time spent queued. */
export default function runSanitizerTask({html, options, timeoutMs}) {
  taskContext.runTask = () => sanitizeHtml(html, options);
  return taskScript.runInContext(taskContext, {timeout: timeoutMs});
}
