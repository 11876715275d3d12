import {useTranslation} from 'react-i18next';
import RecoveryEmailNotice from '../../components/RecoveryEmailNotice';
import SignOutDialog from '../../components/SignOutDialog';
import Avatar from '../../components/ui/Avatar';
import Header from '../../components/ui/Header';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {usePlatform} from '../../context/PlatformContext';
import {useProfile} from '../../hooks/useAccount';
import {useDisclosure} from '../../hooks/useDisclosure';
import AppearanceRow from './AppearanceRow';

export default function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {device} = usePlatform();
  const {user, mailbox, totp} = useProfile().data;
  const signOutDialog = useDisclosure();

  return (
    <Screen
      layout="cards"
      header={<Header title={t('settings.title')} />}
      overlay={<SignOutDialog {...signOutDialog.modalProps} />}>
      <RecoveryEmailNotice />
      <RowGroup>
        <Row
          label={t('settings.profile.title')}
          leading={
            <Avatar address={mailbox.address} name={mailbox.displayName} />
          }
          title={mailbox.displayName}
          subtitle={mailbox.address}
          lineCount={1}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      <RowGroup title={t('settings.preferences')}>
        <AppearanceRow />
        <Row
          icon="shield-alert-outline"
          title={t('settings.spam')}
          onPress={() => navigation.navigate('SpamSettings')}
        />
      </RowGroup>
      <RowGroup title={t('settings.security')}>
        <Row
          icon="lifebuoy"
          title={t('settings.recoveryEmail.title')}
          subtitle={user.recoveryEmail ?? t('settings.recoveryEmail.none')}
          lineCount={1}
          onPress={() => navigation.navigate('RecoveryEmail')}
        />
        <Row
          icon="lock-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="shield-key-outline"
          title={t('settings.totp.title')}
          value={t(totp ? 'settings.totp.on' : 'settings.totp.off')}
          onPress={() => navigation.navigate('Totp')}
        />
        <Row
          icon="cellphone-link"
          title={t('settings.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      <RowGroup title={t('settings.data')}>
        <Row
          icon="email-arrow-left-outline"
          title={t('settings.mailImport.title')}
          onPress={() => navigation.navigate('ImportMail')}
        />
        <Row
          icon="download-outline"
          title={t('settings.dataExport.title')}
          onPress={() => navigation.navigate('ExportData')}
        />
      </RowGroup>
      <RowGroup title={t('settings.account')}>
        <Row
          icon="lightbulb-outline"
          title={t('settings.featureRequest.title')}
          onPress={() => navigation.navigate('FeatureRequest')}
        />
        <Row
          icon="logout"
          title={t('auth.signOut.action')}
          hasChevron={false}
          onPress={signOutDialog.open}
        />
        <Row
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', {version: device.getAppVersion()})}
      </Text>
    </Screen>
  );
}
