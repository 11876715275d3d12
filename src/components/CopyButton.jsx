import {useTranslation} from 'react-i18next';
import {usePlatform} from '../context/PlatformContext';
import {showToast} from '../utils/toast';
import IconButton from './ui/IconButton';

export default function CopyButton({label, text}) {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();

  function handleCopy() {
    clipboard.setString(text);
    showToast(t('common.copied'), {icon: 'check'});
  }

  return (
    <IconButton
      icon="content-copy"
      color="info"
      size={20}
      label={label}
      onPress={handleCopy}
    />
  );
}
