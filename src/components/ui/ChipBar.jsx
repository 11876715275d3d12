import styled, {useTheme} from 'styled-components/native';

/** One line of chips that scrolls sideways. */
export default function ChipBar({style, children}) {
  const theme = useTheme();
  const contentStyle = {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
  };
  return (
    <Scroller
      horizontal
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={style}>
      {children}
    </Scroller>
  );
}

const Scroller = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
`;
