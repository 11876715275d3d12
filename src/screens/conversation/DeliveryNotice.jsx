import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import {useLoadDraft} from '../../hooks/useDrafts';
import {createResendDraft} from '../../utils/drafts';
import {showErrorToast} from '../../utils/toast';

/** Names each recipient whom an outgoing message has not reached. */
export default function DeliveryNotice({message}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const loadDraft = useLoadDraft();
  const failedRecipients = message.recipients.filter(
    ({status}) => status === 'failed',
  );
  const delayedRecipients = message.recipients.filter(
    ({status}) => status === 'delayed',
  );

  async function editAndResend() {
    const failedAddresses = failedRecipients.map(({address}) => address);
    const draft = createResendDraft(
      await loadDraft(message.id),
      failedAddresses,
    );
    navigation.navigate('Compose', {draft});
  }

  return (
    <>
      {delayedRecipients.map(({address}) => (
        <Notice
          key={address}
          tone="warning"
          icon="timer-sand"
          title={t('mail.delivery.delayed', {address})}
          message={t('mail.delivery.delayedMessage')}
        />
      ))}
      {failedRecipients.map(({address, failureMessage}) => (
        <Notice
          key={address}
          tone="danger"
          icon="alert-circle-outline"
          title={t('mail.delivery.failed', {address})}
          message={failureMessage}
        />
      ))}
      {failedRecipients.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="email-edit-outline"
          label={t('mail.delivery.editAndResend')}
          onPress={() => editAndResend().catch(showErrorToast)}
        />
      )}
    </>
  );
}
