import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {
  postSignaturePhoto,
  readMessage,
  receiveMessage,
  saveDraft,
  sendMessage,
  uploadAttachment,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

const CAMERA_PHOTO = await sharp({
  create: {width: 800, height: 600, channels: 3, background: 'teal'},
})
  .withExif({IFD0: {Artist: 'Maya'}})
  .jpeg()
  .toBuffer();

async function createSignature(owner, fields) {
  const {body: photo} = await postSignaturePhoto(owner, CAMERA_PHOTO);
  return (
    await owner.client.post('/signatures', {
      name: 'Maya Lind',
      title: 'Founder',
      photoId: photo.id,
      ...fields,
    })
  ).body;
}

test('a photo is cropped square and loses its metadata', async () => {
  const {body} = await postSignaturePhoto(
    await server.createOwner(),
    CAMERA_PHOTO,
  );

  const {width, height, exif} = await sharp(
    Buffer.from(body.url.split(',')[1], 'base64'),
  ).metadata();
  assert.deepEqual([width, height, exif], [180, 180, undefined]);
});

for (const content of [
  '',
  'Not an image',
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
]) {
  test(`POST /signatures/photos rejects "${content.slice(0, 12)}"`, async () => {
    assert.equal(
      (await postSignaturePhoto(await server.createOwner(), content)).body.code,
      'image_invalid',
    );
  });
}

test('POST /signatures/photos rejects a header that declares over 100 megapixels', async () => {
  const content = Buffer.from(CAMERA_PHOTO);
  const dimensionsOffset = content.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  content.fill(0x7f, dimensionsOffset, dimensionsOffset + 4);

  assert.equal(
    (await postSignaturePhoto(await server.createOwner(), content)).status,
    413,
  );
});

test('an ordinary attachment cannot be used as a photo', async () => {
  const owner = await server.createOwner();
  const {id} = await uploadAttachment(owner);

  assert.equal((await createSignature(owner, {photoId: id})).code, 'not_found');
});

test('a new default takes over from the previous one', async () => {
  const owner = await server.createOwner();
  await createSignature(owner, {isDefault: true});
  const second = await createSignature(owner);

  await owner.client.put(`/signatures/${second.id}`, {
    ...second,
    isDefault: true,
  });

  const {body} = await owner.client.get('/signatures');
  assert.deepEqual(
    body.items.map(signature => signature.isDefault),
    [false, true],
  );
});

test('a signature and its inline photo go between the typed text and the quote', async () => {
  const owner = await server.createOwner();
  const {id: signatureId} = await createSignature(owner);
  const original = await receiveMessage(server, owner, {text: 'Question'});

  const {external} = await sendMessage(server, owner, {
    signatureId,
    replyToMessageId: original.id,
    bodyHtml: 'Answer',
  });

  assert.match(
    external.html,
    /Answer.+<img src="data:image\/jpeg.+Founder.+Question/,
  );
});

test('sent mail keeps its photo after the signature is deleted', async () => {
  const owner = await server.createOwner();
  const {id: signatureId, photoUrl} = await createSignature(owner);
  const {id} = await sendMessage(server, owner, {signatureId});

  await owner.client.delete(`/signatures/${signatureId}`);

  assert.ok((await readMessage(owner, id)).bodyHtml.includes(photoUrl));
});

test("a draft is saved without a signature that is not the mailbox's", async () => {
  const {id: signatureId} = await createSignature(await server.createOwner());

  assert.equal(
    (await saveDraft(await server.createOwner(), {signatureId})).signatureId,
    null,
  );
});
