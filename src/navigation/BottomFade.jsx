import {useId} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';

/** Fades out the content that scrolls under the tab bar and the home indicator. */
export default function BottomFade({height}) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Container aria-hidden $height={height}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.65" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  left: 0;
  right: 0;
  bottom: 0;
  height: ${({$height}) => $height}px;
  pointer-events: none;
`;
