import {useCallback} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {getColor, getSpacing} from '../../theme';
import {registerFooter} from '../../utils/toast';

/** Stays above the keyboard and below toasts. `height` is the last value passed to `onChangeHeight`. */
export default function ScreenFooter({height, onChangeHeight, children}) {
  const insets = useSafeAreaInsets();
  useFocusEffect(useCallback(() => registerFooter({height}), [height]));

  return (
    <KeyboardStickyView offset={{opened: insets.bottom}}>
      <Container
        testID="screen-footer"
        $bottomInset={insets.bottom}
        onLayout={event => onChangeHeight(event.nativeEvent.layout.height)}>
        {children}
      </Container>
    </KeyboardStickyView>
  );
}

const Container = styled.View`
  gap: ${getSpacing('sm')};
  padding: ${getSpacing('md')} ${getSpacing('lg')};
  padding-bottom: ${({theme, $bottomInset}) => $bottomInset + theme.spacing.sm}px;
  border-top-width: 1px;
  border-top-color: ${getColor('border')};
  background-color: ${getColor('surface')};
`;
