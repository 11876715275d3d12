import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {connectivity} from './connectivity';
import DateTimePicker from './DateTimePicker';
import {device} from './device';
import {documentPicker, documentViewer} from './documents';
import {fileStore} from './fileStore';
import {fileTransfer} from './fileTransfer';
import {imagePicker} from './imagePicker';
import {keychain} from './keychain';
import {createPushService} from './push';
import RichTextEditor from './RichTextEditor';
import {share} from './share';
import WebView from './WebView';

/** Every device service that the app uses. Components read it with `usePlatform()`. */
export const platform = {
  clipboard: {setString: text => Clipboard.setString(text)},
  connectivity,
  device,
  documentPicker,
  documentViewer,
  fileStore,
  fileTransfer,
  imagePicker,
  keychain,
  push: createPushService(),
  share,
  splashScreen: {hide: () => BootSplash.hide({fade: true})},
  storage: createAsyncStorage('firmpost'),
  DateTimePicker,
  RichTextEditor,
  SafeAreaProvider,
  WebView,
};
