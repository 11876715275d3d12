import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

export default function Logo({size}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Rect width={40} height={40} rx={11} fill={colors.accent} />
      <Path
        d="M4 3.5A1.5 1.5 0 0 1 5.5 2H22l-3.2 5H9v3h8.5l-3.2 5H9v4.2L4 22z"
        transform="translate(8 8)"
        fill={colors.onAccent}
      />
    </Svg>
  );
}
