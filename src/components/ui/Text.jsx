import {Text as NativeText} from 'react-native';
import {useTheme} from 'styled-components/native';

/** `variant`, `color` and `weight` are keys of the theme's typography, colors and fontWeights. */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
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
  };
  return (
    <NativeText
      maxFontSizeMultiplier={theme.maxFontScale}
      style={[themeStyle, style]}
      {...textProps}
    />
  );
}
