import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Notice from '../../components/ui/Notice';
import {getSpacing} from '../../theme';

export default function ComposeNotices({error, previousSendAt}) {
  const {t} = useTranslation();
  return (
    <>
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
