import {Linking} from 'react-native';
import {useTranslation} from 'react-i18next';
import {showErrorToast} from '../utils/toast';

/** Returns `openUrl(url)`, which shows the text at `errorKey` when no app handles `url`. */
export function useOpenUrl(errorKey = 'mail.message.cannotOpenLink') {
  const {t} = useTranslation();
  return url =>
    Linking.openURL(url).catch(() => showErrorToast({message: t(errorKey)}));
}
