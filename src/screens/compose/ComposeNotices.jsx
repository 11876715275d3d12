import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Notice from '../../components/ui/Notice';
import NoticeActions from '../../components/ui/NoticeActions';
import TextButton from '../../components/ui/TextButton';
import {useProfile} from '../../hooks/useAccount';
import {getSpacing} from '../../theme';

export default function ComposeNotices({error, previousSendAt}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canSend} = useProfile().data;
  return (
    <>
      {!canSend && (
        <InsetNotice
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
        </InsetNotice>
      )}
      {Boolean(error) && (
        <InsetNotice
          tone="danger"
          icon="alert-circle-outline"
          message={error}
        />
      )}
      {Boolean(previousSendAt) && (
        <InsetNotice
          tone="info"
          icon="clock-edit-outline"
          message={t('compose.noLongerScheduled')}
        />
      )}
    </>
  );
}

const InsetNotice = styled(Notice)`
  margin: ${getSpacing('md')} ${getSpacing('lg')} 0;
`;
