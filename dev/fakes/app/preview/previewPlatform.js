import {version} from '../../../../package.json';
import {getFirstDayOfWeek} from '../../../../src/platform/firstDayOfWeek';
import {createFakeConnectivity} from '../createFakeConnectivity';
import {createFakeFileStore} from '../createFakeFileStore';
import {createFakeKeychain} from '../createFakeKeychain';
import {fileTransfer, pickFiles, saveFile} from './browserFiles';
import FakeDateTimePicker from './FakeDateTimePicker';
import FakeRichTextEditor from './FakeRichTextEditor';
import FakeSafeAreaProvider from './FakeSafeAreaProvider';
import FakeWebView from './FakeWebView';
import {previewPush} from './previewPush';

const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

// The browser's offline mode, in its developer tools, acts as airplane mode.
const connectivity = createFakeConnectivity();
window.addEventListener('online', () => connectivity.setHasNetwork(true));
window.addEventListener('offline', () => connectivity.setHasNetwork(false));

function getLocale() {
  const {locale, hour12, timeZone} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    uses24HourClock: !hour12,
    firstDayOfWeek: getFirstDayOfWeek(new Intl.Locale(locale).region),
    timeZone,
  };
}

function copyText(text) {
  return navigator.clipboard.writeText(text);
}

/** The device services of src/platform, built on browser APIs. Sharing copies text and saves files. */
export const previewPlatform = {
  clipboard: {setString: copyText},
  connectivity,
  device: {
    getName: () => 'Browser preview',
    getAppVersion: () => version,
    getLocale,
    setAppearance: () => {},
  },
  documentPicker: {
    pickDocuments: ({allowsMultiple = true} = {}) =>
      pickFiles({accept: '', limit: allowsMultiple ? 0 : 1}),
  },
  documentViewer: {openFile: saveFile},
  fileStore: createFakeFileStore(),
  fileTransfer,
  imagePicker: {pickImages: ({limit}) => pickFiles({accept: 'image/*', limit})},
  keychain: createFakeKeychain(storage),
  push: previewPush,
  share: {shareText: ({message}) => copyText(message), shareFile: saveFile},
  splashScreen: {hide: async () => {}},
  storage,
  DateTimePicker: FakeDateTimePicker,
  RichTextEditor: FakeRichTextEditor,
  SafeAreaProvider: FakeSafeAreaProvider,
  WebView: FakeWebView,
};
