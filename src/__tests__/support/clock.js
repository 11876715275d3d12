import {TEST_START_TIME} from '../../../dev/client/testTime.cjs';
import {server} from './server';

const SystemDate = Date;
let offsetMs = 0;

const getDeviceTime = () => SystemDate.now() + offsetMs;

// Jest's fake Date moves only with fake timers, and requests to a real server need real ones.
global.Date = new Proxy(SystemDate, {
  construct: (target, values, constructor) =>
    Reflect.construct(
      target,
      values.length > 0 ? values : [getDeviceTime()],
      constructor,
    ),
  get: (target, name) => (name === 'now' ? getDeviceTime : target[name]),
});

/** Sets the clocks of the device and the server to TEST_START_TIME, from which they run at normal speed. */
export async function resetClocks() {
  await server.setClock(TEST_START_TIME);
  offsetMs = SystemDate.parse(TEST_START_TIME) - SystemDate.now();
}
