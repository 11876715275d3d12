import {useTranslation} from 'react-i18next';
import DeleteForeverDialog from '../../components/mail/DeleteForeverDialog';
import Notice from '../../components/ui/Notice';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useEmptyTrash} from '../../hooks/useMail';
import {showToast} from '../../utils/toast';

export default function EmptyTrashNotice({conversationCount = 0}) {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const emptyTrash = useEmptyTrash();

  return (
    <>
      {conversationCount > 0 && (
        <Notice
          isInset
          icon="trash-can-outline"
          message={t('mail.trash.notice')}
          action={{label: t('mail.trash.empty'), onPress: dialog.open}}
        />
      )}
      <DeleteForeverDialog
        {...dialog.modalProps}
        count={conversationCount}
        action={emptyTrash.mutateAsync}
        onDone={() => showToast(t('mail.trash.emptied'))}
      />
    </>
  );
}
