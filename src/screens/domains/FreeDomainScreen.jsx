import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import {useProfile} from '../../hooks/useAccount';
import {showToast} from '../../utils/toast';
import FreeDomainFields from './FreeDomainFields';
import {useFreeDomainForm} from './useFreeDomainForm';

export default function FreeDomainScreen({navigation}) {
  const {t} = useTranslation();
  const {mailbox} = useProfile().data;
  const form = useFreeDomainForm({
    onReserved(domain) {
      showToast(t('domains.free.reserved', {domain: domain.name}));
      // During onboarding the navigator has already moved on to Create Mailbox.
      if (mailbox) {
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('domains.list.free')}
      intro={t('domains.free.intro')}
      submitLabel={form.submitLabel}>
      <FreeDomainFields form={form} />
    </FormScreen>
  );
}
