import {screen, waitFor} from '@testing-library/react-native';
import {pressControl} from '../../__tests__/support/actions';
import {findRow, renderInbox} from '../../__tests__/support/mail';
import {waitForPrefetch} from '../../__tests__/support/offline';
import * as mailService from '../../services/mailService';
import * as threadActions from '../../utils/threadActions';

const ROW_COUNT = 1000;

/** Pads the server's Inbox to ROW_COUNT rows with copies of its first. */
function padInbox() {
  const {fetchConversations} = mailService;
  return jest
    .spyOn(mailService, 'fetchConversations')
    .mockImplementation(async (...parameters) => {
      const {items} = await fetchConversations(...parameters);
      const copies = items.flatMap(row =>
        Array.from({length: ROW_COUNT - 1}, (_, index) => ({
          ...row,
          threadId: `copy-${index}`,
          subject: `Copy ${index}`,
          isStarred: false,
        })),
      );
      return {items: [...items, ...copies], nextCursor: null};
    });
}

test('starring one row in a list of 1,000 re-renders only that row', async () => {
  const fetchConversations = padInbox();
  const {platform} = await renderInbox();
  await findRow('Copy 2');
  await waitForPrefetch(platform);
  fetchConversations.mockClear();
  // Every render of a row makes this call.
  const getAvailableActions = jest.spyOn(threadActions, 'getAvailableActions');

  await pressControl('Star Kitchen quote');
  await screen.findByLabelText('Remove star from Kitchen quote');
  await waitFor(() =>
    expect(fetchConversations).toHaveBeenCalledWith(
      expect.anything(),
      {folder: 'trash'},
      null,
    ),
  );

  const renderedSubjects = getAvailableActions.mock.calls.map(
    ([, [row]]) => row.subject,
  );
  expect(new Set(renderedSubjects)).toEqual(new Set(['Kitchen quote']));
});
