import styled from 'styled-components/native';
import {getColor, getRadius} from '../../theme';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** A row of labeled thumbnails to choose one from. `options` is `[{value, label, thumbnail}]`. */
export default function ThumbnailPicker({options, value, onChange}) {
  return (
    <Stack role="radiogroup" horizontal gap="sm">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Option
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}>
            <Frame $border={isSelected ? 'info' : 'border'}>
              {option.thumbnail}
            </Frame>
            <Text
              variant="tag"
              align="center"
              numberOfLines={1}
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'info' : 'textSecondary'}>
              {option.label}
            </Text>
          </Option>
        );
      })}
    </Stack>
  );
}

const Option = styled(Touchable)`
  flex: 1;
  gap: 4px;
`;

const Frame = styled.View`
  aspect-ratio: 1.33;
  overflow: hidden;
  border-radius: ${getRadius('control')};
  border-width: 2px;
  border-color: ${({theme, $border}) => theme.colors[$border]};
  background-color: ${getColor('surface')};
`;
