import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import Button from '../../components/ui/Button';
import Stack from '../../components/ui/Stack';
import {getSpacing} from '../../theme';
import {useReplyActions} from './useReplyActions';

// A narrower share of the screen has room for the label only.
const MIN_WIDTH_FOR_ICON = 124;

export default function ReplyBar({message}) {
  const actions = useReplyActions(message);
  const {width, fontScale} = useWindowDimensions();
  const showsIcons = width / actions.length >= MIN_WIDTH_FOR_ICON * fontScale;

  return (
    <Stack horizontal gap="sm">
      {actions.map(({icon, label, onPress}, index) => (
        <ActionButton
          key={label}
          isCompact
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={showsIcons ? icon : undefined}
          label={label}
          onPress={onPress}
        />
      ))}
    </Stack>
  );
}

const ActionButton = styled(Button)`
  flex: 1;
  padding: 0 ${getSpacing('xs')};
`;
