import styled from 'styled-components/native';
import {getColor, getRadius} from '../../theme';

const UnreadDot = styled.View`
  width: 8px;
  height: 8px;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('info')};
`;

export default UnreadDot;
