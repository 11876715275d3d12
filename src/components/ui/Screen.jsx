import {useState} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {useBottomInset} from '../../hooks/useBottomInset';
import {getColor} from '../../theme';
import OfflineBanner from './OfflineBanner';
import ScreenFooter from './ScreenFooter';
import Stack from './Stack';

const SCROLL_CONTENT_STYLE = {flexGrow: 1};
const LAYOUT_SPACING = {form: 'lg', cards: 'md'};

/**
 * The frame of every screen: it owns the safe-area insets and the keyboard.
 *
 * `layout` is `form` (scrolls, inset 16), `cards` (scrolls, inset 12), `plain` (scrolls, no
 * inset) or `list` (the child scrolls by itself). `footer` stays above the keyboard. A tall
 * header takes `isHeaderScrollable`, which leaves room for the fields on a small phone.
 */
export default function Screen({
  header,
  footer,
  overlay,
  layout = 'form',
  background = 'background',
  isHeaderScrollable = false,
  offlineMessage,
  refreshControl,
  scrollRef,
  children,
}) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  const spacing = LAYOUT_SPACING[layout];
  const contentStyle = {
    flexGrow: 1,
    padding: theme.spacing[spacing],
    marginBottom: footer ? 0 : bottomInset,
  };
  const footerOverlap = footer ? footerHeight - insets.bottom : 0;
  const top = header && (
    <>
      {header}
      <OfflineBanner message={offlineMessage} />
    </>
  );

  return (
    <Container $background={background}>
      {!isHeaderScrollable && top}
      {layout === 'list' ? (
        <Stack fill>{children}</Stack>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerOverlap + theme.spacing.xxl}
          bounces={!isHeaderScrollable}
          contentContainerStyle={SCROLL_CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}>
          {isHeaderScrollable && top}
          <Stack gap={spacing} style={contentStyle}>
            {children}
          </Stack>
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <ScreenFooter height={footerHeight} onChangeHeight={setFooterHeight}>
          {footer}
        </ScreenFooter>
      )}
      {isHeaderScrollable && <StatusBarBackground $height={insets.top} />}
      {overlay}
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const StatusBarBackground = styled.View`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
  height: ${({$height}) => $height}px;
  background-color: ${getColor('header')};
`;
