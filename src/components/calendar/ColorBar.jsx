import styled from 'styled-components/native';

const ColorBar = styled.View`
  align-self: stretch;
  width: 4px;
  border-radius: 2px;
  background-color: ${({$color}) => $color};
`;

export default ColorBar;
