import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {expectServerEvents} from './support/calendar';
import {createExternalAddress} from './support/mail';
import {renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

async function savePeriod() {
  const {owner} = await renderAppAsOwner();
  await pressControl('Business', 'tab');
  await pressControl('Away');
  await fillFields({'Automatic reply': 'At the trade fair.'});
  await pressControl('Save');
  await screen.findByText('Your time away is saved');
  return owner;
}

test('while away, a sender gets the typed reply', async () => {
  const {address} = await savePeriod();
  const from = createExternalAddress();

  await server.sendInboundMessage({
    from,
    to: address,
    subject: 'Quote',
    text: 'Hello',
  });

  expect(await server.listExternalMessages(from)).toMatchObject([
    {text: expect.stringContaining('At the trade fair.')},
  ]);
});

test('deleting the time away clears the calendar', async () => {
  const owner = await savePeriod();
  await expectServerEvents(owner, [{title: 'Away', isAllDay: true}]);
  await pressControl('Away');

  await pressControl('Delete time away');
  await pressControl('Delete');

  await screen.findByText('Time away deleted');
  await expectServerEvents(owner, []);
});
