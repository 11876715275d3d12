import {fireEvent, render, screen} from '@testing-library/react-native';
import WebView from './WebView';

jest.mock('react-native-webview', () => ({WebView: 'NativeWebView'}));

/** Fires `eventName`, and returns whether the native view was replaced. */
function terminateRenderer(eventName = 'renderProcessGone') {
  const nativeView = screen.getByTestId('web-view');
  fireEvent(nativeView, eventName);
  return screen.getByTestId('web-view') !== nativeView;
}

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'WebView mounts a new native view after %s',
  eventName => {
    render(<WebView testID="web-view" />);

    expect(terminateRenderer(eventName)).toBe(true);
  },
);

test('WebView restarts at most three times', () => {
  render(<WebView testID="web-view" />);

  const results = Array.from({length: 4}, () => terminateRenderer());

  expect(results).toEqual([true, true, true, false]);
});
