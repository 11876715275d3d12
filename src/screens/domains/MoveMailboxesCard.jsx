import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import Spinner from '../../components/ui/Spinner';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useMoveMailboxes} from '../../hooks/useDomains';
import {showErrorToast, showToast} from '../../utils/toast';

/** Offers to make an active domain the one that the account's addresses use. */
export default function MoveMailboxesCard({domain}) {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const moveMailboxes = useMoveMailboxes();
  const names = {domain: domain.name};

  // The move unmounts this card, so it starts once the dialog has closed.
  function handleMove() {
    moveMailboxes
      .mutateAsync(domain.id)
      .then(() => showToast(t('domains.move.done', names)), showErrorToast);
  }

  if (domain.isPrimary || domain.status !== 'active') {
    return null;
  }
  return (
    <Card isPadded={false}>
      <Row
        icon="swap-horizontal"
        tone="info"
        title={t('domains.move.action')}
        subtitle={t('domains.move.hint', names)}
        trailing={moveMailboxes.isPending && <Spinner />}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.modalProps}
        title={t('domains.move.title', names)}
        message={t('domains.move.message', names)}
        confirmLabel={t('domains.move.confirm')}
        onDone={handleMove}
      />
    </Card>
  );
}
