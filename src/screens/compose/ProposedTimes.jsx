import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import FieldError from '../../components/ui/FieldError';
import Icon from '../../components/ui/Icon';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useDateFormat} from '../../hooks/useDateFormat';
import {getColor, getRadius, getSpacing} from '../../theme';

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
      <Stack horizontal wrap gap="sm">
        {proposedTimes.map(start => (
          <Touchable
            key={start}
            hitSlop={4}
            label={t('common.removeItem', {name: formatDayAndTime(start)})}
            onPress={() => removeTime(start)}>
            <Pill horizontal gap="xs">
              <Text variant="detail" weight="semibold" color="info">
                {formatDayAndTime(start)}
              </Text>
              <Icon name="close" size={16} color="info" />
            </Pill>
          </Touchable>
        ))}
      </Stack>
      <FieldError message={form.getFieldError('proposedTimes')} />
    </>
  );
}

const Pill = styled(Stack)`
  padding: 9px ${getSpacing('md')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('infoBackground')};
`;
