import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useTheme} from 'styled-components/native';
import {usePlatform} from '../context/PlatformContext';
import {useProfile} from '../hooks/useAccount';
import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {selectIsRecoveryPromptSkipped} from '../store/preferencesSlice';
import {selectIsSessionRestored, selectUserId} from '../store/sessionSlice';
import {getStage} from './getStage';
import {linking} from './linking';
import {navigationRef} from './navigationRef';
import {SCREENS_BY_STAGE} from './screensByStage';

const RootStack = createNativeStackNavigator();

function createNavigationTheme({colorScheme, colors}) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };
}

function useStage() {
  const userId = useSelector(selectUserId);
  const isRecoveryPromptSkipped = useSelector(state =>
    selectIsRecoveryPromptSkipped(state, userId),
  );
  const profile = useProfile().data;
  return getStage({userId, profile, isRecoveryPromptSkipped});
}

export default function RootNavigator() {
  const {splashScreen} = usePlatform();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isSessionRestored = useSelector(selectIsSessionRestored);
  const stage = useStage();
  useLiveUpdates();

  if (!isSessionRestored) {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={splashScreen.hide}>
      <RootStack.Navigator screenOptions={{headerShown: false}}>
        {SCREENS_BY_STAGE[stage].map(screen => (
          <RootStack.Screen key={screen.name} {...screen} />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
