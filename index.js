import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {platform} from './src/platform';
import {getApiUrl} from './src/platform/apiUrl';

const apiUrl = getApiUrl();

function NativeApp() {
  return <App platform={platform} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
