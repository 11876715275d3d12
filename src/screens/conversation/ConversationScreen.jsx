import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import DeleteForeverDialog from '../../components/mail/DeleteForeverDialog';
import OutboxSection from '../../components/mail/OutboxSection';
import StarButton from '../../components/mail/StarButton';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useConfirmedThreadActions} from '../../hooks/useConfirmedThreadActions';
import {useThread} from '../../hooks/useMail';
import {getSpacing} from '../../theme';
import {summarizeThread} from '../../utils/conversations';
import ConversationActions from './ConversationActions';
import ConversationSkeleton from './ConversationSkeleton';
import MessageList from './MessageList';
import MissingConversation from './MissingConversation';
import ReplyBar from './ReplyBar';
import SpamNotice from './SpamNotice';
import ThreadBookings from './ThreadBookings';
import {useMarkAsRead} from './useMarkAsRead';

const NON_CLOSING_ACTIONS = ['star', 'unstar', 'markRead'];

export default function ConversationScreen({navigation, route}) {
  const {t} = useTranslation();
  const {threadId, folder} = route.params;
  const query = useThread(threadId, folder);
  const thread = query.data;

  if (query.error?.status === 404 || thread?.messages.length === 0) {
    return <MissingConversation onBack={() => navigation.goBack()} />;
  }
  if (!thread) {
    return (
      <Screen layout="cards" header={<Header />}>
        <QueryContent
          query={query}
          errorTitle={t('mail.conversation.loadError')}
          skeleton={<ConversationSkeleton />}
        />
      </Screen>
    );
  }
  return (
    <Conversation thread={thread} folder={folder} navigation={navigation} />
  );
}

function Conversation({thread, folder, navigation}) {
  const {t} = useTranslation();
  const conversation = summarizeThread(thread, folder);
  const subject = thread.subject || t('mail.noSubject');
  const newestMessage = thread.messages.findLast(
    ({state, folder: messageFolder}) =>
      state !== 'draft' && messageFolder !== 'scheduled',
  );

  const closeAfterAction = useCallback(
    name => !NON_CLOSING_ACTIONS.includes(name) && navigation.goBack(),
    [navigation],
  );
  const {runAction, dialogProps} = useConfirmedThreadActions(
    folder,
    closeAfterAction,
  );
  const runOnConversation = name => runAction(name, [conversation]);
  useMarkAsRead(thread, folder);

  const actions = (
    <ConversationActions
      thread={thread}
      conversation={conversation}
      folder={folder}
      onAction={runOnConversation}
    />
  );
  return (
    <Screen
      layout="cards"
      offlineMessage={t('offline.queued')}
      header={<Header actions={actions} />}
      footer={newestMessage && <ReplyBar message={newestMessage} />}>
      <SubjectLine horizontal align="flex-start">
        <Subject role="heading" variant="heading" selectable>
          {subject}
        </Subject>
        <StarButton
          size={24}
          subject={subject}
          isStarred={conversation.isStarred}
          onPress={() =>
            runOnConversation(conversation.isStarred ? 'unstar' : 'star')
          }
        />
      </SubjectLine>
      {folder === 'spam' && (
        <SpamNotice
          reason={conversation.spamReason}
          onNotSpam={() => runOnConversation('notSpam')}
        />
      )}
      <MessageList messages={thread.messages} />
      {thread.messages.some(({state}) => state !== 'received') && (
        <ThreadBookings threadId={thread.id} />
      )}
      <OutboxSection threadId={thread.id} />
      <DeleteForeverDialog {...dialogProps} />
    </Screen>
  );
}

const SubjectLine = styled(Stack)`
  margin-bottom: -${getSpacing('sm')};
`;

const Subject = styled(Text)`
  flex: 1;
  padding: ${getSpacing('sm')};
`;
