import {connectedDomainSchema} from '@firmpost/common/schemas/domains';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import {useRenameDomain} from '../../hooks/useDomains';
import {useForm} from '../../hooks/useForm';
import ConnectedDomainFields from './ConnectedDomainFields';

export default function RenameDomainScreen({navigation, route}) {
  const {t} = useTranslation();
  const {domainId, currentName} = route.params;
  const renameDomain = useRenameDomain();
  const form = useForm({
    initialValues: {name: currentName},
    schema: connectedDomainSchema,
    async onSubmit({name}) {
      await renameDomain.mutateAsync({domainId, name});
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('domains.connect.renameTitle')}
      submitLabel={t('common.save')}>
      <ConnectedDomainFields form={form} />
    </FormScreen>
  );
}
