import {connectedDomainSchema} from '@firmpost/common/schemas/domains';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import {useConnectDomain} from '../../hooks/useDomains';
import {useForm} from '../../hooks/useForm';
import ConnectedDomainFields from './ConnectedDomainFields';

export default function ConnectDomainScreen({navigation}) {
  const {t} = useTranslation();
  const connectDomain = useConnectDomain();
  const form = useForm({
    initialValues: {name: ''},
    schema: connectedDomainSchema,
    async onSubmit({name}) {
      const domain = await connectDomain.mutateAsync(name);
      navigation.replace('DomainRecords', {domainId: domain.id});
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('domains.list.connect')}
      submitLabel={t('domains.connect.submit')}>
      <ConnectedDomainFields form={form} />
    </FormScreen>
  );
}
