import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import ChipFrame from '../../components/ui/ChipFrame';
import FieldError from '../../components/ui/FieldError';
import Icon from '../../components/ui/Icon';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useDateFormat} from '../../hooks/useDateFormat';
import {getSpacing} from '../../theme';

export default function ProposedTimes({form}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const {proposedTimes} = form.values;
  const removeTime = start =>
    form.setFieldValue(
      'proposedTimes',
      proposedTimes.filter(other => other !== start),
    );

  if (proposedTimes.length === 0) {
    return null;
  }
  return (
    <>
      <Line horizontal wrap>
        {proposedTimes.map(start => (
          <ChipFrame
            key={start}
            background="infoBackground"
            border="infoBackground"
            label={t('common.removeItem', {name: formatDayAndTime(start)})}
            onPress={() => removeTime(start)}>
            <Text variant="detail" weight="semibold" color="info">
              {formatDayAndTime(start)}
            </Text>
            <Icon name="close" size={16} color="info" />
          </ChipFrame>
        ))}
      </Line>
      <FieldError message={form.getFieldError('proposedTimes')} />
    </>
  );
}

const Line = styled(Stack)`
  column-gap: ${getSpacing('sm')};
`;
