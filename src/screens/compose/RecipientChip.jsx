import {isEmailAddress} from '@firmpost/common/schemas/fields';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Avatar from '../../components/ui/Avatar';
import Icon from '../../components/ui/Icon';
import OptionSheet from '../../components/ui/OptionSheet';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useDisclosure} from '../../hooks/useDisclosure';
import {getRadius, getSize, getSpacing} from '../../theme';

const AVATAR_SIZE = 24;

export default function RecipientChip({address, name, onEdit, onRemove}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const isValid = isEmailAddress(address);
  const options = [
    {icon: 'pencil-outline', label: t('common.edit'), onPress: onEdit},
    {
      icon: 'close',
      label: t('common.remove'),
      isDestructive: true,
      onPress: onRemove,
    },
  ];

  return (
    <>
      <TouchTarget
        label={isValid ? address : t('compose.invalidRecipient', {address})}
        onPress={sheet.open}>
        <Pill
          $background={isValid ? 'background' : 'dangerBackground'}
          $border={isValid ? 'border' : 'danger'}>
          {isValid ? (
            <Avatar address={address} name={name} size={AVATAR_SIZE} />
          ) : (
            <Icon name="alert-circle" size={AVATAR_SIZE} color="danger" />
          )}
          <Label
            variant="detail"
            color={isValid ? 'text' : 'danger'}
            numberOfLines={1}>
            {isValid ? name : address}
          </Label>
        </Pill>
      </TouchTarget>
      <OptionSheet {...sheet.modalProps} title={address} options={options} />
    </>
  );
}

const TouchTarget = styled(Touchable)`
  max-width: 100%;
  min-height: ${getSize('touchTarget')};
  justify-content: center;
`;

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: 3px ${getSpacing('md')} 3px 3px;
  border-radius: ${getRadius('pill')};
  border-width: 1px;
  border-color: ${({theme, $border}) => theme.colors[$border]};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
