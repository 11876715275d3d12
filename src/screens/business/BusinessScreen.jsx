import {useTranslation} from 'react-i18next';
import ProfileButton from '../../components/ProfileButton';
import RecoveryEmailNotice from '../../components/RecoveryEmailNotice';
import RootHeader from '../../components/ui/RootHeader';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import {useProfile} from '../../hooks/useAccount';
import BookingTile from './BookingTile';
import DomainRow from './DomainRow';
import MailToolRows from './MailToolRows';
import TeamRow from './TeamRow';
import WebsiteTile from './WebsiteTile';

export default function BusinessScreen({navigation}) {
  const {t} = useTranslation();
  const {user, account, domain} = useProfile().data;
  const isAdmin = user.role === 'admin';

  return (
    <Screen
      layout="cards"
      header={
        <RootHeader
          title={account.name}
          subtitle={domain.name}
          actions={<ProfileButton />}
        />
      }>
      <RecoveryEmailNotice />
      <Stack horizontal gap="sm">
        <BookingTile />
        {isAdmin && <WebsiteTile />}
      </Stack>
      <MailToolRows />
      <RowGroup title={t('business.yourCompany')}>
        {isAdmin && <TeamRow />}
        {isAdmin && <DomainRow />}
        <Row
          icon="cog-outline"
          title={t('settings.title')}
          subtitle={t('business.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </Screen>
  );
}
