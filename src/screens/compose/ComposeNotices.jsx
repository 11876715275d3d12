import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';
import NoticeActions from '../../components/ui/NoticeActions';
import TextButton from '../../components/ui/TextButton';
import {useProfile} from '../../hooks/useAccount';

export default function ComposeNotices({error, previousSendAt}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canSend} = useProfile().data;
  return (
    <>
      {!canSend && (
        <Notice
          isInset
          tone="warning"
          icon="web-clock"
          message={t('compose.domainInactive')}>
          <NoticeActions>
            <TextButton
              color="warning"
              label={t('compose.finishDomainSetup')}
              onPress={() => navigation.navigate('DomainRecords')}
            />
          </NoticeActions>
        </Notice>
      )}
      {Boolean(error) && (
        <Notice
          isInset
          tone="danger"
          icon="alert-circle-outline"
          message={error}
        />
      )}
      {Boolean(previousSendAt) && (
        <Notice
          isInset
          tone="info"
          icon="clock-edit-outline"
          message={t('compose.noLongerScheduled')}
        />
      )}
    </>
  );
}
