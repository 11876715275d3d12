import {AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {previewPlatform} from '../fakes/app/preview/previewPlatform';

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: {
    platform: previewPlatform,
    apiUrl: window.previewConfig.apiUrl,
  },
});
