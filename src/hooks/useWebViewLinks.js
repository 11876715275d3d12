import {useNavigation} from '@react-navigation/native';
import {createMailtoDraft} from '../utils/mailto';
import {useOpenUrl} from './useOpenUrl';

// The WebView hands any origin outside this list to the system without asking.
const ALL_ORIGINS = ['*'];

/** Returns the props that keep a WebView on its own HTML: links open in Compose or the system. */
export function useWebViewLinks() {
  const openUrl = useOpenUrl();
  const navigation = useNavigation();

  function handleNavigation({url}) {
    if (/^mailto:/i.test(url)) {
      navigation.navigate('Compose', {draft: createMailtoDraft(url)});
    } else if (/^(https?|tel):/i.test(url)) {
      openUrl(url);
    }
    return url.startsWith('about:blank');
  }

  return {
    originWhitelist: ALL_ORIGINS,
    allowsLinkPreview: false,
    setSupportMultipleWindows: false,
    onShouldStartLoadWithRequest: handleNavigation,
  };
}
