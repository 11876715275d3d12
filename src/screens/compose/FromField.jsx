import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Icon from '../../components/ui/Icon';
import OptionSheet from '../../components/ui/OptionSheet';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useProfile} from '../../hooks/useAccount';
import {useDisclosure} from '../../hooks/useDisclosure';
import FieldLine, {FIELD_LINE_HEIGHT} from './FieldLine';

export default function FromField({address, onChange}) {
  const {t} = useTranslation();
  const {fromAddresses} = useProfile().data;
  const sheet = useDisclosure();
  const hasChoice = fromAddresses.some(fromAddress => fromAddress !== address);

  const options = fromAddresses.map(fromAddress => ({
    label: fromAddress,
    isSelected: fromAddress === address,
    onPress: () => onChange(fromAddress),
  }));
  const value = (
    <Value horizontal>
      <Stack fill>
        <Text numberOfLines={1}>{address}</Text>
      </Stack>
      {hasChoice && <Icon name="chevron-down" color="textSecondary" />}
    </Value>
  );

  return (
    <FieldLine
      label={t('mail.fields.from')}
      error={!fromAddresses.includes(address) && t('compose.fromUnavailable')}>
      <Stack fill>
        {hasChoice ? (
          <Touchable
            label={t('compose.fromLabel', {address})}
            onPress={sheet.open}>
            {value}
          </Touchable>
        ) : (
          value
        )}
      </Stack>
      <OptionSheet
        {...sheet.modalProps}
        title={t('compose.sendFrom')}
        options={options}
      />
    </FieldLine>
  );
}

const Value = styled(Stack)`
  min-height: ${FIELD_LINE_HEIGHT}px;
`;
