import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import {useProfile} from '../../hooks/useAccount';

const LOW_RECOVERY_CODE_COUNT = 3;

export default function TotpScreen({navigation}) {
  const {t} = useTranslation();
  const {totp} = useProfile().data;

  return (
    <Screen layout="cards" header={<Header title={t('settings.totp.title')} />}>
      {totp ? (
        <EnabledContent recoveryCodeCount={totp.recoveryCodeCount} />
      ) : (
        <EmptyState
          icon="shield-key-outline"
          title={t('settings.totp.offTitle')}
          message={t('settings.totp.offMessage')}
          action={{
            label: t('settings.totp.start'),
            needsConnection: true,
            onPress: () => navigation.navigate('EnableTotp'),
          }}
        />
      )}
    </Screen>
  );
}

function EnabledContent({recoveryCodeCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="shield-check-outline"
        tone="success"
        title={t('settings.totp.onTitle')}
        message={t('settings.totp.onMessage')}
      />
      <RowGroup>
        <Row
          icon="key-outline"
          tone={
            recoveryCodeCount > LOW_RECOVERY_CODE_COUNT ? 'primary' : 'warning'
          }
          title={t('settings.totp.replace.title')}
          subtitle={t('settings.totp.codesLeft', {count: recoveryCodeCount})}
          onPress={() => navigation.navigate('ReplaceRecoveryCodes')}
        />
        <Row
          icon="shield-off-outline"
          tone="danger"
          title={t('settings.totp.disable.submit')}
          onPress={() => navigation.navigate('DisableTotp')}
        />
      </RowGroup>
    </>
  );
}
