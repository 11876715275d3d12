import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

const DRAWINGS = {
  classic: {
    lines: 'M38 20h28M38 30h18M38 40h24',
    photo: {cx: 20, cy: 30, r: 10},
  },
  centered: {lines: 'M22 34h36M29 44h22', photo: {cx: 40, cy: 18, r: 8}},
  banner: {
    lines: 'M14 20h26M14 30h16M14 40h22',
    photo: {cx: 59, cy: 30, r: 10},
  },
  minimal: {lines: 'M14 20h50M14 30h32M14 40h42'},
};

export default function LayoutThumbnail({layout}) {
  const {colors} = useTheme();
  const {lines, photo} = DRAWINGS[layout];
  const isBanner = layout === 'banner';
  const color = isBanner ? colors.onHeaderSecondary : colors.borderStrong;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 80 60"
      preserveAspectRatio="xMidYMid slice">
      {isBanner && <Rect width={80} height={60} fill={colors.brand} />}
      {photo && <Circle {...photo} fill={color} />}
      <Path d={lines} stroke={color} strokeWidth={5} strokeLinecap="round" />
    </Svg>
  );
}
