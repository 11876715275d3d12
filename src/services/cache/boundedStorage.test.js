import {createFakePlatform} from '../../../dev/fakes/app/jest/createFakePlatform';
import {MAX_ROW_LENGTH, createBoundedStorage} from './boundedStorage';

test('the row written longest ago is evicted past the total length', async () => {
  const cache = createBoundedStorage(createFakePlatform().storage, 'ann', 10);
  await cache.setItem('first', 'aaaa');
  await cache.setItem('second', 'bbbb');
  await cache.setItem('first', 'aaaa');

  await cache.setItem('third', 'cccc');

  expect(
    await Promise.all(['first', 'second', 'third'].map(cache.getItem)),
  ).toEqual(['aaaa', null, 'cccc']);
});

test('the total length includes rows written before a restart', async () => {
  const {storage} = createFakePlatform();
  await createBoundedStorage(storage, 'ann', 10).setItem('first', 'aaaaaa');
  const cache = createBoundedStorage(storage, 'ann', 10);

  await cache.setItem('second', 'bbbbbb');

  expect(await cache.getItem('first')).toBeNull();
});

test('a value over the row limit removes the outdated row', async () => {
  const cache = createBoundedStorage(createFakePlatform().storage, 'ann');
  await cache.setItem('thread', 'short');

  await cache.setItem('thread', 'x'.repeat(MAX_ROW_LENGTH + 1));

  expect(await cache.getItem('thread')).toBeNull();
});

test('opening one user’s cache removes another user’s rows', async () => {
  const {storage} = createFakePlatform();
  await createBoundedStorage(storage, 'ann').setItem('inbox', 'private');

  await createBoundedStorage(storage, 'bob').setItem('inbox', 'mail');

  expect(
    (await storage.getAllKeys()).filter(key => key.includes('ann')),
  ).toEqual([]);
});

test('a write after clearStorage stores nothing', async () => {
  const {storage} = createFakePlatform();
  const cache = createBoundedStorage(storage, 'ann');
  await cache.clearStorage();

  await cache.setItem('inbox', 'late response');

  expect(await storage.getAllKeys()).toEqual([]);
});
