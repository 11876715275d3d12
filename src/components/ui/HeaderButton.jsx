import styled from 'styled-components/native';
import {getColor, getRadius} from '../../theme';
import IconButton from './IconButton';

export default function HeaderButton(props) {
  return <Tile color="onHeader" {...props} />;
}

const Tile = styled(IconButton)`
  border-radius: ${getRadius('control')};
  background-color: ${getColor('headerButton')};
`;
