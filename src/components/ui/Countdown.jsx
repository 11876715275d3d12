import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import Text from './Text';

const SIZE = 30;
const CENTER = SIZE / 2;
const RING = {cx: CENTER, cy: CENTER, r: 13, fill: 'none', strokeWidth: 3};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const TICK_INTERVAL_MS = 250;

/** A ring that empties over `durationMs` from `startedAt`, around the seconds left. */
export default function Countdown({startedAt, durationMs}) {
  const theme = useTheme();
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const remainingMs = Math.max(0, startedAt + durationMs - now);
  return (
    <Container aria-hidden>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={theme.colors.headerButton} />
        <Circle
          {...RING}
          stroke={theme.colors.accent}
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / durationMs)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="tag" color="onSolid" allowFontScaling={false}>
        {Math.ceil(remainingMs / 1000)}
      </Text>
    </Container>
  );
}

const Container = styled.View`
  width: ${SIZE}px;
  height: ${SIZE}px;
  align-items: center;
  justify-content: center;
`;
