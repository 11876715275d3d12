import {SHARE_ACCESS_LEVELS} from '@firmpost/common/schemas/calendar';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import FormError from '../../components/ui/FormError';
import Icon from '../../components/ui/Icon';
import OfflineBanner from '../../components/ui/OfflineBanner';
import RemoveButton from '../../components/ui/RemoveButton';
import SegmentedControl from '../../components/ui/SegmentedControl';
import Spinner from '../../components/ui/Spinner';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useSaveShare, useShares} from '../../hooks/useCalendar';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getSpacing} from '../../theme';
import PersonLine from './PersonLine';

export default function SharingSection({calendarId}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {data: teammates, error} = useShares(calendarId);
  const saveShare = useSaveShare();
  const picker = useDisclosure();
  if (!isOnline) {
    return <OfflineBanner isInset={false} />;
  }
  if (!teammates) {
    return error ? <FormError message={error.message} /> : <Spinner />;
  }

  const pendingShare = saveShare.isPending ? saveShare.variables : {};
  const shares = teammates.map(share =>
    share.mailboxId === pendingShare.mailboxId
      ? {...share, ...pendingShare}
      : share,
  );
  const activeShares = shares.filter(({access}) => access);
  const candidates = shares.filter(({access}) => !access);

  function setAccess({mailboxId}, access) {
    picker.close();
    saveShare.mutate({calendarId, mailboxId, access});
  }

  return (
    <>
      {activeShares.length === 0 && (
        <Hint variant="detail" color="textSecondary">
          {t(
            teammates.length > 0
              ? 'calendar.sharing.private'
              : 'calendar.sharing.noTeammates',
          )}
        </Hint>
      )}
      {activeShares.map(share => (
        <ShareLine
          key={share.mailboxId}
          share={share}
          onChange={access => setAccess(share, access)}
        />
      ))}
      <FormError message={saveShare.error?.message} />
      {picker.isOpen &&
        candidates.map(share => (
          <CandidateLine
            key={share.mailboxId}
            share={share}
            onPress={() => setAccess(share, 'view')}
          />
        ))}
      {!picker.isOpen && candidates.length > 0 && (
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label={t('calendar.sharing.add')}
          onPress={picker.open}
        />
      )}
    </>
  );
}

function ShareLine({share: {displayName: name, address, access}, onChange}) {
  const {t} = useTranslation();
  return (
    <PersonLine leading={<Avatar address={address} name={name} />} name={name}>
      <AccessControl
        options={SHARE_ACCESS_LEVELS.map(value => ({
          value,
          label: t(`calendar.sharing.${value}`),
        }))}
        value={access}
        onChange={onChange}
      />
      <RemoveButton
        label={t('calendar.sharing.removeLabel', {name})}
        onPress={() => onChange(null)}
      />
    </PersonLine>
  );
}

function CandidateLine({share: {displayName: name, address}, onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable label={t('calendar.sharing.addLabel', {name})} onPress={onPress}>
      <PersonLine
        leading={<Avatar address={address} name={name} />}
        name={name}
        detail={address}>
        <Icon name="plus-circle-outline" color="info" size={26} />
      </PersonLine>
    </Touchable>
  );
}

const Hint = styled(Text)`
  padding-bottom: ${getSpacing('xs')};
`;

const AccessControl = styled(SegmentedControl)`
  width: 100px;
`;
