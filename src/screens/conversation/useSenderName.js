import {useTranslation} from 'react-i18next';
import {getDisplayName} from '../../utils/conversations';

export function useSenderName(message) {
  const {t} = useTranslation();
  if (message.state !== 'received') {
    return t('mail.message.you');
  }
  return getDisplayName(message, message.fromAddress) || t('mail.noSender');
}
