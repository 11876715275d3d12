import {useContext} from 'react';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from 'styled-components/native';

/** The distances from the bottom of the window to the floating tab bar's edges. */
export function useTabBarEdges() {
  const theme = useTheme();
  const bottom = Math.max(useSafeAreaInsets().bottom, theme.spacing.md);
  return {bottom, top: bottom + theme.sizes.tabBar};
}

/** The height that the tab bar or the home indicator covers at the bottom of this screen. */
export function useBottomInset() {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarEdges = useTabBarEdges();
  const insets = useSafeAreaInsets();
  return hasTabBar ? tabBarEdges.top : insets.bottom;
}
