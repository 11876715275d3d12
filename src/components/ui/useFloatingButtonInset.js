import {useTheme} from 'styled-components/native';
import {useBottomInset} from '../../hooks/useBottomInset';

/** The bottom padding that lets a screen's content scroll clear of its FloatingButton. */
export function useFloatingButtonInset() {
  const theme = useTheme();
  return useBottomInset() + theme.sizes.floatingButton + theme.spacing.xl;
}
