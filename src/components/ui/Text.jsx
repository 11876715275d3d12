import {Text as NativeText} from 'react-native';
import {useTheme} from 'styled-components/native';

/**
 * `variant`, `color` and `weight` are keys of the theme's typography, colors and fontWeights.
 * In a row, `shrink` yields width to the siblings, and `fill` also takes what they leave.
 */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  shrink = false,
  fill = false,
  style,
  ...textProps
}) {
  const theme = useTheme();
  const typography = theme.typography[variant];
  const themeStyle = {
    ...typography,
    fontWeight: theme.fontWeights[weight] ?? typography.fontWeight,
    color: theme.colors[color],
    textAlign: align,
    ...(shrink && {flexShrink: 1}),
    ...(fill && {flex: 1}),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={theme.maxFontScale}
      style={[themeStyle, style]}
      {...textProps}
    />
  );
}
