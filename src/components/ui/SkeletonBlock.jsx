import styled from 'styled-components/native';
import {getColor, getRadius} from '../../theme';

export default function SkeletonBlock({width = '100%', height = 12}) {
  return <Block style={{width, height}} />;
}

const Block = styled.View`
  border-radius: ${getRadius('dialog')};
  background-color: ${getColor('surfaceMuted')};
`;
