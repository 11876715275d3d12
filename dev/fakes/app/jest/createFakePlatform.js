import {jest} from '@jest/globals';
import {createFakeConnectivity} from '../createFakeConnectivity';
import {createFakeFileStore} from '../createFakeFileStore';
import {createFakeKeychain} from '../createFakeKeychain';
import {createFakePushService} from '../createFakePushService';
import FakeDateTimePicker from './FakeDateTimePicker';
import {downloadFile, uploadFile} from './fakeFiles';
import FakeRichTextEditor from './FakeRichTextEditor';
import FakeSafeAreaProvider from './FakeSafeAreaProvider';
import FakeWebView from './FakeWebView';

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** The device services of src/platform, in memory. Pickers report a cancel until a test mocks a result. */
export function createFakePlatform({pushPromptResult} = {}) {
  return {
    clipboard: {setString: jest.fn()},
    connectivity: createFakeConnectivity(),
    device: {
      getName: () => 'Test phone',
      getAppVersion: () => '1.0.0 (1)',
      getLocale: () => ({
        languageTag: 'en-US',
        uses24HourClock: true,
        firstDayOfWeek: 1,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
      setAppearance: jest.fn(),
    },
    documentPicker: {pickDocuments: jest.fn(async () => [])},
    documentViewer: {openFile: jest.fn(async () => {})},
    fileStore: createFakeFileStore(),
    fileTransfer: {
      uploadFile: jest.fn(uploadFile),
      downloadFile: jest.fn(downloadFile),
      clearDownloads: jest.fn(async () => {}),
    },
    imagePicker: {pickImages: jest.fn(async () => [])},
    keychain: createFakeKeychain(createMemoryStorage()),
    push: createFakePushService({promptResult: pushPromptResult}),
    share: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    splashScreen: {hide: jest.fn(async () => {})},
    storage: createMemoryStorage(),
    DateTimePicker: FakeDateTimePicker,
    RichTextEditor: FakeRichTextEditor,
    SafeAreaProvider: FakeSafeAreaProvider,
    WebView: FakeWebView,
  };
}
