import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import ProposeTimesSheet from '../../components/calendar/ProposeTimesSheet';
import CopyButton from '../../components/CopyButton';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useDisclosure} from '../../hooks/useDisclosure';
import {getSpacing} from '../../theme';
import {createDraft} from '../../utils/drafts';

export default function ContactCard({address, name}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();

  function openCompose(fields) {
    const displayNames = name ? {[address]: name} : {};
    navigation.navigate('Compose', {
      draft: createDraft({to: [address], displayNames, ...fields}),
    });
  }

  const copyButton = (
    <CopyButton label={t('contact.copyAddress')} text={address} />
  );

  return (
    <Card gap="md">
      <Stack horizontal gap="md">
        <Avatar address={address} name={name} size={48} />
        <Text fill role="heading" variant="heading" numberOfLines={3}>
          {name ?? address}
        </Text>
        {!name && copyButton}
      </Stack>
      {Boolean(name) && (
        <AddressLine horizontal>
          <Text fill variant="detail" color="textSecondary" selectable>
            {address}
          </Text>
          {copyButton}
        </AddressLine>
      )}
      <Stack horizontal wrap gap="sm">
        <Action
          isCompact
          icon="pencil-outline"
          label={t('contact.write')}
          onPress={openCompose}
        />
        <Action
          isCompact
          needsConnection
          variant="secondary"
          icon="calendar-clock-outline"
          label={t('booking.propose.title')}
          onPress={sheet.open}
        />
      </Stack>
      <ProposeTimesSheet
        {...sheet.modalProps}
        onConfirm={proposedTimes =>
          openCompose({proposedTimes, subject: t('contact.proposalSubject')})
        }
      />
    </Card>
  );
}

const Action = styled(Button)`
  flex-grow: 1;
  padding: 0 10px;
`;

const AddressLine = styled(Stack)`
  margin: -${getSpacing('sm')} -10px -${getSpacing('xs')} 0;
`;
