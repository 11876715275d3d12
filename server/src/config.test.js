import assert from 'node:assert/strict';
import {test} from 'node:test';
import {spawnSync} from 'node:child_process';
import {getDevSettings} from '../../dev/harness/settings.js';
import {loadConfig} from './config.js';

const VALID_SETTINGS = {
  ...(await getDevSettings()),
  DATABASE_URL: 'postgres://database.invalid/firmpost',
  RELAY_URL: 'smtp://relay.invalid',
};

test('loadConfig defaults to loopback, no trusted proxy and no browser origin', () => {
  const {httpHost, smtpHost, trustedProxies, allowedOrigins} =
    loadConfig(VALID_SETTINGS);

  assert.deepEqual(
    [httpHost, smtpHost, trustedProxies, allowedOrigins],
    ['127.0.0.1', '127.0.0.1', [], []],
  );
});

test('loadConfig names every missing setting at once', () => {
  assert.throws(
    () => loadConfig({}),
    /DATABASE_URL: must be set[^]+RELAY_URL: must be set/,
  );
});

for (const [name, value] of Object.entries({
  HTTP_PORT: '70000',
  SECRET_KEY: 'short',
  RELAY_URL: 'relay:25',
  DKIM_PRIVATE_KEY_FILE: import.meta.filename,
})) {
  test(`loadConfig names an invalid ${name}`, () => {
    assert.throws(
      () => loadConfig({...VALID_SETTINGS, [name]: value}),
      new RegExp(`${name}: `),
    );
  });
}

test('main.js exits with the name of a missing setting and no stack trace', () => {
  const {status, stderr} = spawnSync(
    process.execPath,
    [`${import.meta.dirname}/main.js`],
    {env: {...VALID_SETTINGS, SECRET_KEY: ''}, encoding: 'utf8'},
  );

  assert.equal(status, 1);
  assert.match(stderr, /SECRET_KEY: must be set\n$/);
});
