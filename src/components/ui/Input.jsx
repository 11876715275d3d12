import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme';

/** A themed text input with no frame, which fills the rest of its row. */
export default function Input({label, ...inputProps}) {
  const theme = useTheme();
  return (
    <ThemedInput
      maxFontSizeMultiplier={theme.maxFontScale}
      aria-label={label}
      keyboardAppearance={theme.colorScheme}
      placeholderTextColor={theme.colors.textSecondary}
      {...inputProps}
    />
  );
}

const ThemedInput = styled.TextInput`
  flex: 1;
  min-width: 0;
  padding: 0;
  font-size: ${({theme}) => theme.typography.body.fontSize}px;
  color: ${getColor('text')};
`;
