import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useDateFormat} from '../../hooks/useDateFormat';
import {getColor, getRadius, getSpacing} from '../../theme';

export default function AddressDetails({message}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const fields = {
    from: [message.fromAddress],
    replyTo: message.replyTo,
    to: message.to,
    cc: message.cc,
    bcc: message.bcc,
    date: [formatDayAndTime(message.receivedAt)],
  };

  return (
    <Frame gap="xs">
      {Object.entries(fields)
        .filter(([, values]) => values.length > 0)
        .map(([name, values]) => (
          <Stack key={name} horizontal gap="sm" align="flex-start">
            <FieldName
              $minWidth={message.replyTo.length > 0 ? 56 : 36}
              variant="caption"
              color="textSecondary">
              {t(`mail.fields.${name}`)}
            </FieldName>
            <Stack fill>
              <Text variant="caption" selectable>
                {values.join('\n')}
              </Text>
            </Stack>
          </Stack>
        ))}
    </Frame>
  );
}

const Frame = styled(Stack)`
  padding: ${getSpacing('md')};
  border-radius: ${getRadius('control')};
  border-width: 1px;
  border-color: ${getColor('border')};
`;

const FieldName = styled(Text)`
  min-width: ${({$minWidth}) => $minWidth}px;
`;
