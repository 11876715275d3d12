import styled from 'styled-components/native';
import {getSpacing} from '../../theme';
import Text from './Text';

export default function SectionTitle(textProps) {
  return (
    <Title
      role="heading"
      variant="caption"
      weight="semibold"
      color="textSecondary"
      {...textProps}
    />
  );
}

const Title = styled(Text)`
  padding: 0 ${getSpacing('sm')};
`;
