import {memo, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

// Line drawings on a 16 × 16 grid.
const ENVELOPE = 'M1 3h14v10H1zM1 4l7 5 7-5';
const CALENDAR = 'M2 3h12v12H2zM2 7h12M5 1v3M11 1v3';
const CLOCK = 'M8 1a7 7 0 1 0 0 14A7 7 0 0 0 8 1zM8 4v4l3 2';
const BRIEFCASE = 'M1 5h14v9H1zM5 5V2h6v3';
const PAPER_PLANE = 'M1 2l14 6-14 6 3-6zM4 8h6';
const CHECK_MARKS = 'M0 9l3 3 7-8M8 11l1 1 7-8';
const GLOBE =
  'M8 1a7 7 0 1 0 0 14A7 7 0 0 0 8 1zM1 8h14M8 1c-4 4-4 10 0 14M8 1c4 4 4 10 0 14';
const PAPERCLIP =
  'M12 4v7a4 4 0 0 1-8 0V4a2.7 2.7 0 0 1 5.4 0v7a1.4 1.4 0 0 1-2.8 0V5';

const TILE_DRAWINGS = [
  {path: ENVELOPE, transform: 'translate(6 14) rotate(-16)'},
  {path: GLOBE, transform: 'translate(56 10) rotate(10)'},
  {path: BRIEFCASE, transform: 'translate(102 12) rotate(-6)'},
  {path: PAPERCLIP, transform: 'translate(154 8) rotate(22)'},
  {path: CALENDAR, transform: 'translate(32 50) rotate(12)'},
  {path: PAPER_PLANE, transform: 'translate(76 56) rotate(-22)'},
  {path: CLOCK, transform: 'translate(126 52)'},
  {path: CHECK_MARKS, transform: 'translate(172 53) rotate(-6)'},
];

/** Fills its parent with the faint line pattern of the navy headers. */
function HeaderPattern() {
  const theme = useTheme();
  const patternId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={192}
          height={84}
          patternUnits="userSpaceOnUse">
          {TILE_DRAWINGS.map(({path, transform}) => (
            <Path
              key={path}
              d={path}
              transform={transform}
              fill="none"
              stroke={theme.colors.onHeader}
              strokeOpacity={0.075}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

export default memo(HeaderPattern);
