import styled from 'styled-components/native';
import FieldError from '../../components/ui/FieldError';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {getColor, getSpacing} from '../../theme';

export const FIELD_LINE_HEIGHT = 48;

/** One ruled line of the envelope: a label, the field, and its error. */
export default function FieldLine({label, error, children}) {
  return (
    <Line>
      <Stack horizontal align="flex-start">
        <Label aria-hidden justify="center">
          <Text variant="row" color="textSecondary">
            {label}
          </Text>
        </Label>
        {children}
      </Stack>
      <LineError message={error} />
    </Line>
  );
}

const Line = styled.View`
  margin: 0 ${getSpacing('lg')};
  border-bottom-width: 1px;
  border-bottom-color: ${getColor('border')};
`;

const Label = styled(Stack)`
  min-width: 64px;
  min-height: ${FIELD_LINE_HEIGHT}px;
  padding-right: ${getSpacing('sm')};
`;

const LineError = styled(FieldError)`
  margin-bottom: ${getSpacing('sm')};
`;
