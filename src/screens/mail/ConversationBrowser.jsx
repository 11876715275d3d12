import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DayList from '../../components/DayList';
import DeleteForeverDialog from '../../components/mail/DeleteForeverDialog';
import Screen from '../../components/ui/Screen';
import {useConfirmedThreadActions} from '../../hooks/useConfirmedThreadActions';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useOpenDraft} from '../../hooks/useDrafts';
import {useConversations} from '../../hooks/useMail';
import ConversationRow from './ConversationRow';
import SelectionHeader from './SelectionHeader';
import {useSelection} from './useSelection';

/**
 * A screen of the conversations in `view`, with swipe actions and selection.
 * `placeholder` replaces the list while there is nothing to look up.
 */
export default function ConversationBrowser({
  view,
  header,
  listHeader,
  emptyState,
  placeholder,
  overlay,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayAndTime} = useDateFormat();
  const {folder} = view;
  const query = useConversations(view);
  const selection = useSelection(view, query.data);
  const openDraft = useOpenDraft();
  const {runAction, dialogProps} = useConfirmedThreadActions(
    folder,
    selection.clearSelection,
  );

  const openConversation = useCallback(
    ({id, threadId, folder: messageFolder}) =>
      messageFolder === 'drafts'
        ? openDraft(id)
        : navigation.navigate('Conversation', {threadId, folder}),
    [folder, navigation, openDraft],
  );

  function describeOfflineState() {
    if (view.q || placeholder) {
      return t('offline.search');
    }
    return query.dataUpdatedAt > 0
      ? t('offline.savedMail', {time: formatDayAndTime(query.dataUpdatedAt)})
      : t('offline.queued');
  }

  function renderRow(conversation) {
    return (
      <ConversationRow
        conversation={conversation}
        folder={folder}
        isSelecting={selection.isActive}
        isSelected={selection.threadIds.has(conversation.threadId)}
        onOpen={openConversation}
        onToggleSelection={selection.toggleConversation}
        onAction={runAction}
      />
    );
  }

  const selectionHeader = (
    <SelectionHeader
      folder={folder}
      selection={selection}
      onAction={runAction}
    />
  );
  return (
    <Screen
      layout="list"
      offlineMessage={describeOfflineState()}
      header={selection.isActive ? selectionHeader : header}
      overlay={!selection.isActive && overlay}>
      {placeholder || (
        <DayList
          key={folder}
          query={query}
          dateField="receivedAt"
          keyField="threadId"
          renderRow={renderRow}
          header={listHeader}
          emptyState={emptyState}
          errorTitle={t('mail.loadError')}
        />
      )}
      <DeleteForeverDialog {...dialogProps} />
    </Screen>
  );
}
