import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {useProfile} from '../hooks/useAccount';
import Avatar from './ui/Avatar';
import Touchable from './ui/Touchable';

/** The user's avatar in a tab's header, which opens Settings. */
export default function ProfileButton() {
  const {t} = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const {mailbox} = useProfile().data;
  return (
    <Touchable
      label={t('common.openSettings')}
      onPress={() => navigation.navigate('Settings')}>
      <Avatar
        address={mailbox.address}
        name={mailbox.displayName}
        size={theme.sizes.touchTarget}
      />
    </Touchable>
  );
}
