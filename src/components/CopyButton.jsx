import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../context/PlatformContext';
import {showToast} from '../utils/toast';
import IconButton from './ui/IconButton';

const CHECK_MARK_DURATION_MS = 2000;

/** Confirms a copy with a check mark too, since a sheet covers the toast. */
export default function CopyButton({label, text}) {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(
        () => setIsCopied(false),
        CHECK_MARK_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isCopied]);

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
