import {
  SIGNATURE_LAYOUTS,
  signatureSchema,
} from '@firmpost/common/schemas/signatures';
import {useTranslation} from 'react-i18next';
import EditorScreen from '../../components/EditorScreen';
import ImageRow from '../../components/ImageRow';
import SignaturePreview from '../../components/signature/SignaturePreview';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Switch from '../../components/ui/Switch';
import Text from '../../components/ui/Text';
import TextField from '../../components/ui/TextField';
import ThumbnailPicker from '../../components/ui/ThumbnailPicker';
import {useProfile} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';
import {useNextField} from '../../hooks/useNextField';
import {
  useDeleteSignature,
  useSaveSignature,
  useUploadSignaturePhoto,
} from '../../hooks/useSignatures';
import {showToast} from '../../utils/toast';
import LayoutThumbnail from './LayoutThumbnail';
import LinkFields from './LinkFields';

const EMPTY_SIGNATURE = {
  layout: 'classic',
  phone: '',
  links: [],
  photoId: null,
  photoUrl: null,
};

/** Edits `route.params.signature`, or creates one when it has no `id`. */
export default function SignatureDesignerScreen({navigation, route}) {
  const {t} = useTranslation();
  const {signature} = route.params;
  const {account, mailbox} = useProfile().data;
  const saveSignature = useSaveSignature();
  const deleteSignature = useDeleteSignature();
  const uploadPhoto = useUploadSignaturePhoto();
  const [titleRef, nextToTitle] = useNextField();
  const [phoneRef, nextToPhone] = useNextField();
  const form = useForm({
    initialValues: {
      ...EMPTY_SIGNATURE,
      name: mailbox.displayName,
      title: account.name,
      ...signature,
    },
    schema: signatureSchema,
    async onSubmit(values) {
      await saveSignature.mutateAsync({...values, photoUrl: undefined});
      showToast(t('signatures.saved'));
      navigation.goBack();
    },
  });

  const layoutOptions = SIGNATURE_LAYOUTS.map(layout => ({
    value: layout,
    label: t(`signatures.layouts.${layout}`),
    thumbnail: <LayoutThumbnail layout={layout} />,
  }));
  const setPhoto = ({id, url}) =>
    form.setValues(values => ({...values, photoId: id, photoUrl: url}));

  return (
    <EditorScreen
      form={form}
      title={t('signatures.designerTitle')}
      deletion={
        signature.id && {
          textKey: 'signatures.delete',
          onDelete: () => deleteSignature.mutateAsync(signature.id),
        }
      }>
      <Card gap="md">
        <Text variant="detail" color="textSecondary">
          {t('signatures.closing')}
        </Text>
        <SignaturePreview signature={form.values} />
      </Card>
      <ThumbnailPicker
        options={layoutOptions}
        value={form.values.layout}
        onChange={layout => form.setFieldValue('layout', layout)}
      />
      <TextField
        autoCapitalize="words"
        autoComplete="name"
        label={t('signatures.name')}
        {...nextToTitle}
        {...form.getTextFieldProps('name')}
      />
      <TextField
        autoCapitalize="words"
        label={t('signatures.jobTitle')}
        ref={titleRef}
        {...nextToPhone}
        {...form.getTextFieldProps('title')}
      />
      <TextField
        autoComplete="tel"
        inputMode="tel"
        label={t('signatures.phone')}
        ref={phoneRef}
        returnKeyType="done"
        {...form.getTextFieldProps('phone')}
      />
      <LinkFields form={form} />
      <RowGroup>
        <ImageRow
          title={t('signatures.photo')}
          imageUrl={form.values.photoUrl}
          upload={uploadPhoto}
          onChange={setPhoto}
        />
        <Row
          icon="star-outline"
          title={t('signatures.useByDefault')}
          trailing={
            <Switch
              label={t('signatures.useByDefault')}
              value={form.values.isDefault}
              onValueChange={isDefault =>
                form.setFieldValue('isDefault', isDefault)
              }
            />
          }
        />
      </RowGroup>
    </EditorScreen>
  );
}
