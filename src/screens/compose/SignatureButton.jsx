import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/ui/IconButton';
import OptionSheet from '../../components/ui/OptionSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useSignatures} from '../../hooks/useSignatures';

export default function SignatureButton({signatureId, onChange}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const signatures = useSignatures().data ?? [];
  const sheet = useDisclosure();

  const options = [
    ...signatures.map(({id, name, title, layout}) => ({
      icon: 'draw-pen',
      label: title ? `${name}, ${title}` : name,
      value: t(`signatures.layouts.${layout}`),
      isSelected: id === signatureId,
      onPress: () => onChange(id),
    })),
    {
      icon: 'cancel',
      label: t('signatures.none'),
      isSelected: !signatureId,
      onPress: () => onChange(null),
    },
    {
      icon: 'cog-outline',
      label: t('signatures.manage'),
      onPress: () => navigation.navigate('Signatures'),
    },
  ];
  return (
    <>
      <IconButton
        icon="draw-pen"
        label={t('signatures.choose')}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.modalProps}
        title={t('signatures.designerTitle')}
        options={options}
      />
    </>
  );
}
