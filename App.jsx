import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ui/ToastHost';
import AppThemeProvider from './src/context/AppThemeProvider';
import DataProvider from './src/context/DataProvider';
import SyncProvider from './src/context/SyncProvider';
import i18n from './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';

/** `platform` holds every device service (see src/platform); `apiUrl` is the server's origin. */
export default function App({platform, apiUrl}) {
  const {SafeAreaProvider} = platform;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DataProvider platform={platform} apiUrl={apiUrl}>
              <AppThemeProvider>
                <StatusBar barStyle="light-content" />
                <SyncProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </SyncProvider>
              </AppThemeProvider>
            </DataProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
