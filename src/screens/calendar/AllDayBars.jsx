import styled from 'styled-components/native';
import {getSpacing} from '../../theme';
import {getOccurrenceKey} from '../../utils/events';
import EventBlock from './EventBlock';
import {GUTTER_WIDTH, layOutBars} from './eventLayout';

// Half of a lane shows that there are more to scroll to.
const MAX_VISIBLE_LANE_COUNT = 2.5;

/** The all-day and multi-day events above the hours. */
export default function AllDayBars({days, events}) {
  const bars = layOutBars(events, days);
  if (bars.length === 0) {
    return null;
  }
  const isWeek = days.length > 1;
  const laneHeight = isWeek ? 24 : 32;
  const laneCount = Math.max(...bars.map(bar => bar.laneCount));

  return (
    <Scroller
      alwaysBounceVertical={false}
      style={{
        height: Math.min(laneCount, MAX_VISIBLE_LANE_COUNT) * laneHeight,
      }}>
      <Lanes
        $rightInset={isWeek ? 0 : 10}
        style={{height: laneCount * laneHeight}}>
        {bars.map(({event, start, end, lane}) => (
          <EventBlock
            key={getOccurrenceKey(event)}
            event={event}
            isNarrow={isWeek}
            frame={{
              top: lane * laneHeight,
              height: laneHeight,
              left: `${(100 * start) / days.length}%`,
              width: `${(100 * (end - start)) / days.length}%`,
            }}
          />
        ))}
      </Lanes>
    </Scroller>
  );
}

const Scroller = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
  margin-bottom: ${getSpacing('xs')};
`;

const Lanes = styled.View`
  margin-left: ${GUTTER_WIDTH + 1}px;
  margin-right: ${({$rightInset}) => $rightInset}px;
`;
