import {StyleSheet, View} from 'react-native';

const FRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

let fontDataPromise;

/** Adds the preview's font as bytes, which the document's content security policy does not restrict. */
async function addSystemFont(frameWindow) {
  fontDataPromise ??= fetch('/fonts/inter.woff2').then(response =>
    response.arrayBuffer(),
  );
  const fontData = await fontDataPromise;
  frameWindow.document.fonts.add(
    new FontFace('-apple-system', fontData, {weight: '100 900'}),
  );
}

/** react-native-webview as an iframe. As on a phone, only the document's own policy stops its scripts. */
export default function FakeWebView({
  source,
  injectedJavaScript,
  onMessage,
  onShouldStartLoadWithRequest,
  scrollEnabled = true,
  style,
  testID,
  accessibilityLabel,
}) {
  function handleClick(event) {
    const link = event.target.closest('a[href]');
    if (!link) {
      return;
    }
    const request = {url: link.href, navigationType: 'click', isTopFrame: true};
    if (onShouldStartLoadWithRequest?.(request) === false) {
      event.preventDefault();
    }
  }

  function handleLoad({currentTarget: {contentDocument, contentWindow}}) {
    // `contentDocument` is null for a page from another origin.
    if (!contentDocument) {
      return;
    }
    contentWindow.ReactNativeWebView = {
      postMessage: data => onMessage?.({nativeEvent: {data}}),
    };
    contentDocument.addEventListener('click', handleClick);
    addSystemFont(contentWindow);
    // A phone's injected script is exempt from the document's policy, so this one runs in the parent.
    const runScript = new window.Function(
      'window',
      'document',
      injectedJavaScript ?? '',
    );
    runScript(contentWindow, contentDocument);
  }

  return (
    <View style={[styles.container, style]} testID={testID}>
      <iframe
        key={source.html ?? source.uri}
        title={accessibilityLabel}
        src={source.uri}
        srcDoc={source.html}
        scrolling={scrollEnabled ? 'auto' : 'no'}
        style={FRAME_STYLE}
        onLoad={handleLoad}
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {flexGrow: 1}});
