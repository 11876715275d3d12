import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {getColor, getRadius, getSpacing} from '../../theme';
import HeaderPattern from './HeaderPattern';

/** The large navy header surface, which extends under the status bar. */
export default function PatternedHeader({style, children}) {
  const insets = useSafeAreaInsets();
  return (
    <Container $topInset={insets.top} style={style}>
      <View style={StyleSheet.absoluteFill}>
        <HeaderPattern />
      </View>
      {children}
    </Container>
  );
}

const Container = styled.View`
  gap: ${getSpacing('md')};
  padding: ${getSpacing('lg')};
  padding-top: ${({theme, $topInset}) => $topInset + theme.spacing.sm}px;
  overflow: hidden;
  border-bottom-left-radius: ${getRadius('sheet')};
  border-bottom-right-radius: ${getRadius('sheet')};
  background-color: ${getColor('header')};
`;
