import {featureRequestSchema} from '@firmpost/common/schemas/accounts';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import TextField from '../../components/ui/TextField';
import {useSendFeatureRequest} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';
import {showToast} from '../../utils/toast';

export default function FeatureRequestScreen({navigation}) {
  const {t} = useTranslation();
  const sendRequest = useSendFeatureRequest();
  const form = useForm({
    initialValues: {text: ''},
    schema: featureRequestSchema,
    async onSubmit(values) {
      await sendRequest.mutateAsync(values);
      showToast(t('settings.featureRequest.sent'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.featureRequest.title')}
      intro={t('settings.featureRequest.intro')}
      submitLabel={t('settings.featureRequest.submit')}>
      <TextField
        {...form.getTextFieldProps('text')}
        label={t('settings.featureRequest.text')}
        autoFocus
        multiline
      />
    </FormScreen>
  );
}
