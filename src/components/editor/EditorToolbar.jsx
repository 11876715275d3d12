import styled from 'styled-components/native';
import {getSpacing} from '../../theme';
import Stack from '../ui/Stack';

/** A line of icon buttons in a Screen's footer. */
export default function EditorToolbar({children}) {
  return (
    <Line horizontal justify="space-between">
      {children}
    </Line>
  );
}

const Line = styled(Stack)`
  margin: -${getSpacing('sm')};
`;
