import {useEffect} from 'react';
import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {ThemeProvider} from 'styled-components/native';
import {selectAppearance} from '../store/preferencesSlice';
import {darkTheme, lightTheme} from '../theme';
import {usePlatform} from './PlatformContext';

/** Provides the theme that the appearance preference selects. */
export default function AppThemeProvider({children}) {
  const {device} = usePlatform();
  const appearance = useSelector(selectAppearance);
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => {
    device.setAppearance(appearance);
  }, [device, appearance]);

  return (
    <ThemeProvider theme={colorScheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeProvider>
  );
}
