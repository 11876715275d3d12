import styled from 'styled-components/native';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';

/** A line of the Calendars sheet: `leading`, a name, and controls as `children`. */
export default function PersonLine({leading, name, detail, children}) {
  return (
    <Line horizontal gap="md">
      {leading}
      <Stack fill>
        <Text variant="row" weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Stack>
      {children}
    </Line>
  );
}

const Line = styled(Stack)`
  min-height: 52px;
`;
