import styled from 'styled-components/native';
import Icon from '../../components/ui/Icon';
import Stack from '../../components/ui/Stack';
import {getColor, getRadius, getSize, getSpacing} from '../../theme';

export default function SearchPill({children, ...stackProps}) {
  return (
    <Pill horizontal gap="sm" {...stackProps}>
      <Icon name="magnify" color="onHeaderSecondary" />
      {children}
    </Pill>
  );
}

const Pill = styled(Stack)`
  min-height: ${getSize('touchTarget')};
  padding-left: ${getSpacing('lg')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('headerField')};
`;
