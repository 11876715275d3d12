import styled from 'styled-components/native';
import {getRadius, getSize} from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  page: {
    track: 'surfaceMuted',
    text: 'textSecondary',
    thumb: 'selectedSegment',
    selectedText: 'text',
  },
  header: {
    track: 'headerField',
    text: 'onHeader',
    thumb: 'onHeader',
    selectedText: 'onAccent',
  },
};

/** `options` is `[{value, label}]`. */
export default function SegmentedControl({
  options,
  value,
  onChange,
  variant = 'page',
  style,
}) {
  const colors = VARIANTS[variant];
  return (
    <Track role="tablist" $color={colors.track} style={style}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}>
            <Thumb $color={isSelected ? colors.thumb : 'transparent'}>
              <Text
                variant="detail"
                weight="semibold"
                color={isSelected ? colors.selectedText : colors.text}
                numberOfLines={1}>
                {option.label}
              </Text>
            </Thumb>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  border-radius: ${getRadius('control')};
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;

const Segment = styled(Touchable)`
  flex: 1;
  min-height: ${getSize('touchTarget')};
  padding: 3px;
`;

const Thumb = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  border-radius: 10px;
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;
