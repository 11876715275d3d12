import {View} from 'react-native';
import {useTheme} from 'styled-components/native';

/** A column, or a vertically centered row, whose `gap` is a key of the theme's spacing. */
export default function Stack({
  horizontal = false,
  gap,
  align = horizontal ? 'center' : 'stretch',
  justify,
  fill = false,
  wrap = false,
  style,
  ...viewProps
}) {
  const theme = useTheme();
  const layoutStyle = {
    flex: fill ? 1 : undefined,
    flexDirection: horizontal ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: theme.spacing[gap],
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}
