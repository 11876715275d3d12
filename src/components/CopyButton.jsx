import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../context/PlatformContext';
import {showToast, useIsToastVisible} from '../utils/toast';
import IconButton from './ui/IconButton';

/** Shows a check mark for as long as its toast lasts, since a sheet covers the toast. */
export default function CopyButton({label, text}) {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const isToastVisible = useIsToastVisible();
  const [isCopied, setIsCopied] = useState(false);

  if (isCopied && !isToastVisible) {
    setIsCopied(false);
  }

  function handleCopy() {
    clipboard.setString(text);
    showToast(t('common.copied'), {icon: 'check'});
    setIsCopied(true);
  }

  return (
    <IconButton
      icon={isCopied ? 'check' : 'content-copy'}
      color={isCopied ? 'success' : 'info'}
      size={20}
      label={label}
      onPress={handleCopy}
    />
  );
}
