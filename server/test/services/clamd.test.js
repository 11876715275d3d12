import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {MAX_ATTACHMENT_TOTAL_BYTES} from '@firmpost/common/limits/mail';
import {MEBIBYTE} from '@firmpost/common/units';
import {EICAR} from '../../../dev/fakes/server/virusScanner.js';
import {createClamdScanner} from '../../src/adapters/clamd.js';
import {receiveMessage, uploadAttachment} from '../support/mail.js';
import {CLAMD_STREAM_LIMIT_MEBIBYTES} from '../support/scanners.js';
import {startClamd} from '../support/services.js';
import {startTestServer} from '../support/testServer.js';

const clamd = await startClamd();
const virusScanner = createClamdScanner({
  clamdHost: '127.0.0.1',
  clamdPort: clamd.port,
});
const server = await startTestServer({dependencies: {virusScanner}});
const owner = await server.createOwner();

async function getReceivedScanStatus(content) {
  const {attachments} = await receiveMessage(server, owner, {
    attachments: [{filename: 'file.bin', content}],
  });
  return attachments[0].scanStatus;
}

test('an ordinary file is clean', async () => {
  assert.equal(await getReceivedScanStatus('Floor plan'), 'clean');
});

test('EICAR in a received archive is infected', async () => {
  assert.equal(await getReceivedScanStatus(gzipSync(EICAR)), 'infected');
});

test('EICAR at the end of the largest upload is infected', async () => {
  const content = EICAR.padStart(MAX_ATTACHMENT_TOTAL_BYTES, '\0');

  assert.equal(
    (await uploadAttachment(owner, {content})).scanStatus,
    'infected',
  );
});

test('an archive that expands past the scan limit is unscannable', async () => {
  assert.equal(
    await getReceivedScanStatus(gzipSync(Buffer.alloc(150 * MEBIBYTE))),
    'unscannable',
  );
});

test('a file past the stream limit is unscannable', async () => {
  const chunks = Array(CLAMD_STREAM_LIMIT_MEBIBYTES + 20).fill(
    Buffer.alloc(MEBIBYTE),
  );

  assert.equal(await virusScanner.scanFile(chunks), 'unscannable');
});

test('a file stays pending once clamd has stopped', async () => {
  await clamd.stop();

  assert.equal(await getReceivedScanStatus('Floor plan'), 'pending');
});
