import styled from 'styled-components/native';
import {getColor} from '../../theme';

export default function Divider({inset = 0}) {
  return <Line $inset={inset} />;
}

const Line = styled.View`
  height: 1px;
  margin-left: ${({$inset}) => $inset}px;
  background-color: ${getColor('border')};
`;
