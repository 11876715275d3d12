import {useState} from 'react';
import {WebView as NativeWebView} from 'react-native-webview';

// A document that crashes the renderer would otherwise be reloaded forever.
const MAX_RESTART_COUNT = 3;

/** The system ends a WebView's renderer process to free memory, which leaves it blank until it is mounted again. */
export default function WebView(props) {
  const [restartCount, setRestartCount] = useState(0);
  const restartWebView = () =>
    setRestartCount(count => Math.min(count + 1, MAX_RESTART_COUNT));

  return (
    <NativeWebView
      {...props}
      key={restartCount}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
    />
  );
}
