import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {useSync} from '../context/SyncContext';
import {selectCommands} from '../store/commandsSlice';
import {selectUpload} from '../store/uploadsSlice';
import {useDraftActions} from './useDrafts';

function selectOutbox(state) {
  return selectCommands(state).filter(({type}) => type === 'sendMessage');
}

/** Returns the send commands that the server has not accepted, oldest first. */
export function useOutbox() {
  return useSelector(selectOutbox, shallowEqual);
}

/** The number of messages and drafts that exist only on this device. */
export function useUnsentMailCount() {
  return useSelector(selectCommands).filter(({payload}) => payload.draft)
    .length;
}

export function useOutboxActions() {
  const navigation = useNavigation();
  const store = useStore();
  const {queue, uploader} = useSync();
  const {saveDraft, discardDraft} = useDraftActions();

  return useMemo(() => {
    const cancelSend = ({id, payload}) =>
      queue.enqueueCommand('cancelSend', {
        messageId: payload.draft.id,
        idempotencyKey: id,
      });
    return {
      retrySend(command) {
        command.payload.draft.attachments
          .filter(({localId}) => selectUpload(store.getState(), localId)?.error)
          .forEach(uploader.startUpload);
        queue.retryCommand(command);
      },
      async editSend(command) {
        const {draft} = command.payload;
        await Promise.all([cancelSend(command), saveDraft(draft)]);
        navigation.navigate('Compose', {
          draft,
          failureMessage: command.rejection?.message,
        });
      },
      discardSend: command =>
        Promise.all([cancelSend(command), discardDraft(command.payload.draft)]),
    };
  }, [navigation, store, queue, uploader, saveDraft, discardDraft]);
}
