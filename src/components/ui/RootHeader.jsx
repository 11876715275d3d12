import Icon from './Icon';
import PatternedHeader from './PatternedHeader';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** The header of a tab. With `onTitlePress`, the title is a button labeled `titleLabel`. */
export default function RootHeader({
  title,
  subtitle,
  titleLabel,
  onTitlePress,
  actions,
  children,
}) {
  const titleBlock = (
    <>
      <Stack horizontal gap="xs">
        <Text
          shrink
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={1}>
          {title}
        </Text>
        {onTitlePress && (
          <Icon name="chevron-down" size={24} color="onHeader" />
        )}
      </Stack>
      <Text variant="caption" color="onHeaderSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </>
  );

  return (
    <PatternedHeader>
      <Stack horizontal gap="sm">
        <Stack fill>
          {onTitlePress ? (
            <Touchable label={titleLabel} onPress={onTitlePress}>
              {titleBlock}
            </Touchable>
          ) : (
            titleBlock
          )}
        </Stack>
        {actions}
      </Stack>
      {children}
    </PatternedHeader>
  );
}
