import {isEmailAddress} from '@firmpost/common/schemas/fields';
import {useTranslation} from 'react-i18next';
import Avatar from '../../components/ui/Avatar';
import ChipFrame from '../../components/ui/ChipFrame';
import Icon from '../../components/ui/Icon';
import OptionSheet from '../../components/ui/OptionSheet';
import Text from '../../components/ui/Text';
import {useDisclosure} from '../../hooks/useDisclosure';

const AVATAR_SIZE = 24;
// Leaves room for the text input, which would otherwise wrap to an empty line.
const CHIP_STYLE = {maxWidth: '82%'};
const PILL_STYLE = {paddingLeft: 4, paddingRight: 12};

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
      <ChipFrame
        label={isValid ? address : t('compose.invalidRecipient', {address})}
        background={isValid ? 'background' : 'dangerBackground'}
        border={isValid ? 'chipBorder' : 'danger'}
        style={CHIP_STYLE}
        pillStyle={PILL_STYLE}
        onPress={sheet.open}>
        {isValid ? (
          <Avatar address={address} name={name} size={AVATAR_SIZE} />
        ) : (
          <Icon name="alert-circle" size={AVATAR_SIZE} color="danger" />
        )}
        <Text
          shrink
          variant="detail"
          color={isValid ? 'text' : 'danger'}
          numberOfLines={1}>
          {isValid ? name : address}
        </Text>
      </ChipFrame>
      <OptionSheet {...sheet.modalProps} title={address} options={options} />
    </>
  );
}
