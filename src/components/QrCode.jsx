import createQrCode from 'qrcode-generator';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

/** The quiet zone that scanners need around a code, in modules. */
const MARGIN = 4;

function encodeText(text) {
  const qrCode = createQrCode(0, 'L');
  qrCode.addData(text);
  qrCode.make();
  const indexes = [...Array(qrCode.getModuleCount()).keys()];
  const squares = indexes.flatMap(row =>
    indexes
      .filter(column => qrCode.isDark(row, column))
      .map(column => `M${column + MARGIN} ${row + MARGIN}h1v1h-1z`),
  );
  return {path: squares.join(''), sideLength: indexes.length + 2 * MARGIN};
}

/** Dark on white in both themes, since not every scanner reads an inverted code. */
export default function QrCode({text, label, size}) {
  const {colors} = useTheme();
  const {path, sideLength} = useMemo(() => encodeText(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Rect
          width={sideLength}
          height={sideLength}
          rx={MARGIN}
          fill={colors.onSolid}
        />
        <Path d={path} fill={colors.backdrop} />
      </Svg>
    </View>
  );
}
