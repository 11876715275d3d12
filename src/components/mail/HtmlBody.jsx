import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {usePlatform} from '../../context/PlatformContext';
import {useWebViewLinks} from '../../hooks/useWebViewLinks';
import {getRadius} from '../../theme';
import {
  FIT_CONTENT_SCRIPT,
  buildMessageDocument,
  getMessageTheme,
} from '../../utils/messageDocument';

const INITIAL_HEIGHT = 48;
// Content sized in viewport units grows with the WebView, so the height needs a bound.
const MAX_HEIGHT = 30_000;

/** Shows `message.bodyHtml` in a WebView as tall as its content. */
export default function HtmlBody({
  message,
  showsQuotedText = false,
  allowsRemoteImages = false,
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const linkProps = useWebViewLinks();
  const {WebView} = usePlatform();
  const [height, setHeight] = useState(INITIAL_HEIGHT);

  const {bodyHtml, hasOwnColors} = message;
  const source = useMemo(
    () => ({
      html: buildMessageDocument(
        {bodyHtml, hasOwnColors},
        {theme, showsQuotedText, allowsRemoteImages},
      ),
    }),
    [bodyHtml, hasOwnColors, theme, showsQuotedText, allowsRemoteImages],
  );
  const backgroundColor = getMessageTheme(message, theme).colors.surface;

  function handleMessage({nativeEvent}) {
    setHeight(Math.min(Number(nativeEvent.data) || 1, MAX_HEIGHT));
  }

  return (
    <Page
      $color={backgroundColor}
      $isInset={backgroundColor !== theme.colors.surface}>
      <Viewport $height={height}>
        <WebView
          testID="message-body"
          accessibilityLabel={t('mail.message.body')}
          source={source}
          injectedJavaScript={FIT_CONTENT_SCRIPT}
          bounces={false}
          nestedScrollEnabled={height === MAX_HEIGHT}
          onMessage={handleMessage}
          {...linkProps}
          style={{height, backgroundColor}}
        />
      </Viewport>
    </Page>
  );
}

const Page = styled.View`
  padding: ${({theme, $isInset}) => ($isInset ? theme.spacing.sm : 0)}px;
  border-radius: ${getRadius('tag')};
  background-color: ${({$color}) => $color};
`;

const Viewport = styled.View`
  height: ${({$height}) => $height}px;
  overflow: hidden;
`;
