import {useMemo, useState} from 'react';
import {MAX_PROPOSED_TIME_COUNT} from '@firmpost/common/limits/booking';
import {startOfDay} from 'date-fns/startOfDay';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useDateFormat} from '../../hooks/useDateFormat';
import {getSpacing} from '../../theme';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import ChipBar from '../ui/ChipBar';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

function groupStartsByDay(slots) {
  const startsByDay = new Map();
  for (const {start} of slots) {
    const day = startOfDay(start).getTime();
    startsByDay.set(day, [...(startsByDay.get(day) ?? []), start]);
  }
  return startsByDay;
}

export default function SlotPicker({slots, initialStarts, onConfirm}) {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useDateFormat();
  const startsByDay = useMemo(() => groupStartsByDay(slots), [slots]);
  const [pressedDay, setPressedDay] = useState(null);
  const [pressedStarts, setPressedStarts] = useState(initialStarts);

  // A live update can remove what was pressed.
  const days = [...startsByDay.keys()];
  const selectedDay = startsByDay.has(pressedDay) ? pressedDay : days[0];
  const selectedStarts = slots
    .map(({start}) => start)
    .filter(start => pressedStarts.includes(start));
  const isSelected = start => selectedStarts.includes(start);
  const count = selectedStarts.length;

  function toggleStart(start) {
    setPressedStarts(
      isSelected(start)
        ? selectedStarts.filter(other => other !== start)
        : [...selectedStarts, start],
    );
  }

  return (
    <Stack gap="md">
      <Text variant="detail" color="textSecondary">
        {t('booking.propose.hint', {limit: MAX_PROPOSED_TIME_COUNT})}
      </Text>
      <DayBar>
        {days.map(day => (
          <Chip
            key={day}
            label={formatDay(day)}
            icon={startsByDay.get(day).some(isSelected) ? 'check' : undefined}
            isSelected={day === selectedDay}
            onPress={() => setPressedDay(day)}
          />
        ))}
      </DayBar>
      <Grid horizontal wrap>
        {startsByDay.get(selectedDay).map(start => (
          <Cell key={start}>
            <SlotButton
              isCompact
              role="checkbox"
              aria-checked={isSelected(start)}
              variant={isSelected(start) ? 'primary' : 'secondary'}
              label={formatTime(start)}
              disabled={!isSelected(start) && count >= MAX_PROPOSED_TIME_COUNT}
              onPress={() => toggleStart(start)}
            />
          </Cell>
        ))}
      </Grid>
      <Button
        variant="accent"
        label={
          count > 0
            ? t('booking.propose.confirm', {count})
            : t('booking.propose.pick')
        }
        disabled={count === 0}
        onPress={() => onConfirm(selectedStarts)}
      />
    </Stack>
  );
}

const DayBar = styled(ChipBar)`
  margin: 0 -${getSpacing('lg')};
`;

const Grid = styled(Stack)`
  margin: -${getSpacing('xs')};
`;

const Cell = styled.View`
  min-width: 33.3%;
  padding: ${getSpacing('xs')};
`;

const SlotButton = styled(Button)`
  padding: 0 ${getSpacing('xs')};
`;
