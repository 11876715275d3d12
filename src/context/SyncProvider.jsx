import {useEffect, useMemo} from 'react';
import {useQueryClient} from '@tanstack/react-query';
import {useSelector, useStore} from 'react-redux';
import {commitCommand, invalidateMail} from '../hooks/mailCache';
import {useCommandFeedback} from '../hooks/useCommandFeedback';
import {useIsOnline} from '../hooks/useIsOnline';
import {createAttachmentUploader} from '../services/sync/attachmentUploader';
import {createCommandQueue} from '../services/sync/commandQueue';
import {createCommandStorage} from '../services/sync/commandStorage';
import {executeCommand} from '../services/sync/executeCommand';
import {selectUserId} from '../store/sessionSlice';
import {useApiClient} from './ApiClientContext';
import {usePlatform} from './PlatformContext';
import {SyncContext} from './SyncContext';

/** Runs the signed-in user's command queue and uploads, whichever screen is open. */
export default function SyncProvider({children}) {
  const client = useApiClient();
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const store = useStore();
  const userId = useSelector(selectUserId);
  const isOnline = useIsOnline();
  const {reportSuccess, reportRejection} = useCommandFeedback();

  const sync = useMemo(() => {
    const uploader = createAttachmentUploader({
      client,
      store,
      fileStore: platform.fileStore,
      userId,
    });
    const queue = createCommandQueue({
      store,
      storage: createCommandStorage(platform.storage, userId),
      executeCommand: (command, isCanceled) =>
        executeCommand({client, uploader, isCanceled}, command),
      onSuccess(command, result) {
        commitCommand(queryClient, command, result);
        if (command.type === 'sendMessage') {
          uploader.removeCopiesOf(command.payload.draft);
        }
        reportSuccess(command, result);
      },
      onRejection(command) {
        invalidateMail(queryClient);
        reportRejection(command);
      },
    });
    return {queue, uploader};
  }, [
    client,
    platform,
    queryClient,
    store,
    userId,
    reportSuccess,
    reportRejection,
  ]);

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    sync.queue
      .startQueue()
      .then(commands =>
        sync.uploader.removeCopiesUnusedBy(
          commands.flatMap(({payload}) => payload.draft ?? []),
        ),
      );
    return () => {
      sync.queue.stopQueue();
      sync.uploader.cancelAllUploads();
    };
  }, [sync, userId]);

  useEffect(() => {
    if (isOnline) {
      sync.queue.flushCommands();
    }
  }, [sync, isOnline]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}
