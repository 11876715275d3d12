import {useId} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, ClipPath, Defs, Image, Rect, Text} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {CANVAS_WIDTH, LINE_HEIGHT, layOutSignature} from './signatureLayout';

const BASELINE_OFFSET = 14;
const PAGE_COLORS = {name: 'text', detail: 'textSecondary', link: 'info'};
const BANNER_COLORS = {
  name: 'onHeader',
  detail: 'onHeaderSecondary',
  link: 'accent',
};

export default function SignaturePreview({signature}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {
    height,
    text,
    photo,
    decoration: {color, ...decoration},
  } = layOutSignature(signature);
  const textColors =
    signature.layout === 'banner' ? BANNER_COLORS : PAGE_COLORS;
  const canvasHeight = Math.max(height, LINE_HEIGHT);
  const canvasStyle = {
    width: '100%',
    maxWidth: CANVAS_WIDTH,
    aspectRatio: CANVAS_WIDTH / canvasHeight,
  };
  const label = t('signatures.previewLabel', {
    text: text.lines.map(line => line.text).join(', '),
  });

  return (
    <View accessible role="img" aria-label={label} style={canvasStyle}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${canvasHeight}`}>
        <Rect {...decoration} fill={colors[color]} />
        {photo.size > 0 && <RoundPhoto uri={signature.photoUrl} {...photo} />}
        {text.lines.map((line, index) => (
          <Text
            key={index}
            x={text.x}
            y={text.y + index * LINE_HEIGHT + BASELINE_OFFSET}
            textAnchor={text.anchor}
            fill={colors[textColors[line.role]]}
            fontSize={line.fontSize}
            fontWeight={line.role === 'detail' ? '400' : '600'}>
            {line.text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

function RoundPhoto({uri, x, y, size}) {
  const clipId = useId();
  const radius = size / 2;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={x + radius} cy={y + radius} r={radius} />
        </ClipPath>
      </Defs>
      <Image
        href={uri}
        x={x}
        y={y}
        width={size}
        height={size}
        clipPath={`url(#${clipId})`}
      />
    </>
  );
}
