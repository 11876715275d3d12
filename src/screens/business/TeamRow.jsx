import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Row from '../../components/ui/Row';
import {useMailboxes} from '../../hooks/useTeam';

export default function TeamRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mailboxes = useMailboxes().data;

  return (
    <Row
      icon="account-group-outline"
      title={t('team.title')}
      subtitle={
        mailboxes && t('business.mailboxCount', {count: mailboxes.length})
      }
      onPress={() => navigation.navigate('Team')}
    />
  );
}
