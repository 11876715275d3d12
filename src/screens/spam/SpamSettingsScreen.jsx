import {SPAM_THRESHOLDS} from '@firmpost/common/limits/mail';
import {useTranslation} from 'react-i18next';
import Header from '../../components/ui/Header';
import Notice from '../../components/ui/Notice';
import QueryContent from '../../components/ui/QueryContent';
import RadioRow from '../../components/ui/RadioRow';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import {useIsOnline} from '../../hooks/useIsOnline';
import {
  useSaveSpamSettings,
  useSenderRules,
  useSpamSettings,
} from '../../hooks/useSpam';
import {showErrorToast} from '../../utils/toast';
import {SENDER_LIST_ICONS} from './senderListIcons';

export default function SpamSettingsScreen({navigation}) {
  const {t} = useTranslation();
  const query = useSpamSettings();
  const openList = list => navigation.navigate('SenderList', {list});

  return (
    <Screen layout="cards" header={<Header title={t('spam.title')} />}>
      <QueryContent query={query} errorTitle={t('spam.loadError')}>
        {settings => (
          <>
            <SensitivityChoice settings={settings} />
            <RowGroup title={t('spam.senders')}>
              <SenderListRow list="blocked" onPress={openList} />
              <SenderListRow list="allowed" onPress={openList} />
            </RowGroup>
            <Notice
              tone="success"
              icon="shield-check-outline"
              message={t('spam.virusNotice')}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function SensitivityChoice({settings}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const saveSettings = useSaveSpamSettings();
  const selected = (saveSettings.isPending ? saveSettings.variables : settings)
    .sensitivity;

  return (
    <RowGroup title={t('spam.sensitivity.title')} hasIcons={false}>
      {Object.keys(SPAM_THRESHOLDS).map(sensitivity => (
        <RadioRow
          key={sensitivity}
          title={t(`spam.sensitivity.${sensitivity}.title`)}
          subtitle={t(`spam.sensitivity.${sensitivity}.description`)}
          isSelected={sensitivity === selected}
          disabled={!isOnline}
          onPress={() =>
            saveSettings.mutate(
              {sensitivity},
              {onError: error => showErrorToast(error)},
            )
          }
        />
      ))}
    </RowGroup>
  );
}

function SenderListRow({list, onPress}) {
  const {t} = useTranslation();
  const rules = useSenderRules(list).data;
  return (
    <Row
      icon={SENDER_LIST_ICONS[list]}
      title={t(`spam.${list}.title`)}
      subtitle={t(`spam.${list}.description`)}
      value={rules && String(rules.length)}
      onPress={() => onPress(list)}
    />
  );
}
