import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  expectServerSubjects,
  findRow,
  receiveMessage,
  renderInbox,
  runRowAction,
  waitForRowRemoval,
} from './support/mail';
import {startProxy} from './support/proxy';

const PAGE_SIZE = 50;

test('an archived row leaves the list before the server answers', async () => {
  const proxy = await startProxy();
  const {owner} = await renderInbox([{}], proxy);
  proxy.setFault('holdRequest', /threads\/move/);

  await runRowAction('Kitchen quote', 'archive');

  await waitForRowRemoval('Kitchen quote');
  await expectServerSubjects(owner, 'inbox', ['Kitchen quote']);
});

test('an archived row returns when the server rejects the move', async () => {
  const proxy = await startProxy();
  await renderInbox([{}], proxy);
  proxy.setFault('rejectRequest', /threads\/move/);

  await runRowAction('Kitchen quote', 'archive');

  await screen.findByText(/Something went wrong/);
  expect(await findRow('Kitchen quote')).toBeOnTheScreen();
});

test('a move that gets a 500 is retried', async () => {
  const proxy = await startProxy();
  const {owner} = await renderInbox([{}], proxy);
  const failure = proxy.setFault('failRequest', /threads\/move/);
  await runRowAction('Kitchen quote', 'archive');
  await failure;

  proxy.clearFault();

  await expectServerSubjects(owner, 'archive', ['Kitchen quote']);
});

test('a list that failed to load can be tried again', async () => {
  const proxy = await startProxy();
  proxy.setFault('rejectRequest', /GET \/(messages|socket.io)/);
  await renderInbox([{}], proxy);
  await screen.findByText('Couldn’t load your mail');
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  // A connecting socket would reload the list too.
  proxy.setFault('rejectRequest', /socket.io/);

  fireEvent.press(retryButton);

  expect(await findRow('Kitchen quote')).toBeOnTheScreen();
});

test('pull to refresh loads new mail when there is no live socket', async () => {
  const proxy = await startProxy();
  proxy.setFault('dropRequest', /socket.io/);
  const {owner} = await renderInbox([{}], proxy);
  await findRow('Kitchen quote');
  await receiveMessage(owner, {subject: 'Site visit'});

  fireEvent(screen.getByTestId('day-list'), 'refresh');

  expect(await findRow('Site visit')).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  await renderInbox(
    Array.from({length: PAGE_SIZE + 1}, (_, index) => ({
      subject: `Order ${index}`,
    })),
  );
  await runRowAction(`Order ${PAGE_SIZE}`, 'select');

  await waitFor(() => {
    fireEvent(screen.getByTestId('day-list'), 'endReached');
    fireEvent.press(screen.getByLabelText('Select all'));
    expect(screen.getByText(`${PAGE_SIZE + 1} selected`)).toBeOnTheScreen();
  });
});
