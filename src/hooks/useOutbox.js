import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {shallowEqual, useSelector} from 'react-redux';
import {useSync} from '../context/SyncContext';
import {selectCommands} from '../store/commandsSlice';
import {useDraftActions} from './useDrafts';

function selectOutbox(state) {
  return selectCommands(state).filter(({type}) => type === 'sendMessage');
}

/** Returns the send commands that the server has not accepted, oldest first. */
export function useOutbox() {
  return useSelector(selectOutbox, shallowEqual);
}

export function useOutboxActions() {
  const navigation = useNavigation();
  const {queue} = useSync();
  const {saveDraft, discardDraft} = useDraftActions();

  return useMemo(() => {
    const cancelSend = draft =>
      queue.enqueueCommand('cancelSend', {messageId: draft.id});
    return {
      retrySend: queue.retryCommand,
      async editSend({payload: {draft}, rejection}) {
        await Promise.all([cancelSend(draft), saveDraft(draft)]);
        navigation.navigate('Compose', {
          draft,
          failureMessage: rejection?.message,
        });
      },
      discardSend: ({payload: {draft}}) =>
        Promise.all([cancelSend(draft), discardDraft(draft)]),
    };
  }, [navigation, queue, saveDraft, discardDraft]);
}
