import styled from 'styled-components/native';
import {getSize} from '../../theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a RowGroup. It starts with an `icon` tile or any `leading` element, and ends with a
 * `value`, any `trailing` element and, when it can be pressed, a chevron.
 */
export default function Row({
  title,
  subtitle,
  lineCount = 2,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...touchableProps
}) {
  const content = (
    <Content horizontal gap="md">
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack fill>
        <Text
          weight={icon || leading ? 'semibold' : 'regular'}
          color={tone === 'danger' ? 'danger' : 'text'}
          numberOfLines={lineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {Boolean(value) && (
        <Value variant="row" color="textSecondary" numberOfLines={1}>
          {value}
        </Value>
      )}
      {trailing}
      {hasChevron && <Chevron name="chevron-right" color="textSecondary" />}
    </Content>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle ?? value}
      onPress={() => onPress()}
      {...touchableProps}>
      {content}
    </Touchable>
  );
}

const Content = styled(Stack)`
  min-height: ${getSize('field')};
  padding: 11px 14px;
`;

const Value = styled(Text)`
  max-width: 55%;
`;

const Chevron = styled(Icon)`
  margin: 0 -4px 0 -8px;
`;
