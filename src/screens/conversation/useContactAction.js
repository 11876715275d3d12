import {isEmailAddress} from '@firmpost/common/schemas/fields';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getDisplayName, getRecipients} from '../../utils/conversations';

/** The option that opens the sender of received mail, or the first recipient of one's own. */
export function useContactAction(message) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const address =
    message.state === 'received'
      ? message.fromAddress
      : getRecipients(message)[0];
  if (!isEmailAddress(address)) {
    return null;
  }
  const name = getDisplayName(message, address);
  return {
    icon: 'account-outline',
    label: t('contact.open', {name}),
    onPress: () => navigation.push('Contact', {address, name}),
  };
}
