import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import IconButton from '../../components/ui/IconButton';
import OptionSheet from '../../components/ui/OptionSheet';
import Stack from '../../components/ui/Stack';
import Switch from '../../components/ui/Switch';
import Text from '../../components/ui/Text';
import {usePlatform} from '../../context/PlatformContext';
import {useUpdateAlias} from '../../hooks/useAliases';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {showErrorToast, showToast} from '../../utils/toast';

export default function AliasRow({alias, onDelete}) {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const updateAlias = useUpdateAlias();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const {id, address, localPart, deliversTo} = alias;
  const {enabled} = updateAlias.isPending ? updateAlias.variables : alias;

  function copyAddress() {
    clipboard.setString(address);
    showToast(t('common.copied'));
  }

  const options = [
    {icon: 'content-copy', label: t('aliases.copy'), onPress: copyAddress},
    {
      icon: 'trash-can-outline',
      label: t('aliases.delete.action'),
      isDestructive: true,
      onPress: onDelete,
    },
  ];
  return (
    <Container>
      <Stack horizontal gap="xs">
        <Text fill variant="detail" color="textSecondary" numberOfLines={1}>
          <Text weight="semibold" color={enabled ? 'text' : 'textSecondary'}>
            {localPart}
          </Text>
          {address.slice(localPart.length)}
        </Text>
        <Switch
          label={address}
          value={enabled}
          disabled={!isOnline}
          onValueChange={value =>
            updateAlias.mutateAsync({id, enabled: value}).catch(showErrorToast)
          }
        />
        <IconButton
          icon="dots-vertical"
          label={t('aliases.options', {address})}
          onPress={sheet.open}
        />
      </Stack>
      <Status variant="caption" color="textSecondary" numberOfLines={2}>
        {enabled
          ? t('aliases.deliversTo', {address: deliversTo})
          : t('aliases.disabled')}
      </Status>
      <OptionSheet {...sheet.modalProps} title={address} options={options} />
    </Container>
  );
}

const Container = styled(Stack)`
  padding: 6px 0 12px 14px;
`;

const Status = styled(Text)`
  margin-top: -4px;
  padding-right: 14px;
`;
