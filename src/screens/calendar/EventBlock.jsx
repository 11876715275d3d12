import {useWindowDimensions} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useEventFormat} from '../../hooks/useEventFormat';
import {useEventItem} from './useEventItem';

const MAX_FONT_SCALE = 1.2;
const MIN_HEIGHT_FOR_DETAIL = 48;
const MIN_HEIGHT_FOR_WRAPPED_DETAIL = 64;

const NARROW_STYLE = {borderRadius: 6, paddingLeft: 2, paddingTop: 2};
const SHORT_STYLE = {
  borderRadius: 8,
  paddingHorizontal: 9,
  justifyContent: 'center',
};
const TALL_STYLE = {borderRadius: 10, paddingHorizontal: 9, paddingTop: 4};

function getDetailLines(details, height) {
  return height >= MIN_HEIGHT_FOR_WRAPPED_DETAIL
    ? details
    : [details.join(' · ')];
}

/** An event drawn at `frame`. An invitation that is not accepted has only an outline. */
export default function EventBlock({event, frame, isNarrow}) {
  const theme = useTheme();
  const {formatHours} = useEventFormat();
  const {title, detail, colors, titleStyle, touchableProps} =
    useEventItem(event);
  const height =
    frame.height / Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const showsDetail = !isNarrow && height >= MIN_HEIGHT_FOR_DETAIL;
  const titleVariant = isNarrow ? 'tab' : 'detail';
  const detailLines = showsDetail
    ? getDetailLines([formatHours(event), detail].filter(Boolean), height)
    : [];
  const titleHeight =
    height - 8 - detailLines.length * theme.typography.tag.lineHeight;
  const titleLineCount = Math.max(
    Math.floor(titleHeight / theme.typography[titleVariant].lineHeight),
    1,
  );
  // In a week's column, wrapping would break a long word across lines.
  const hasOneWordPerLine = isNarrow && titleLineCount > 1;
  const titleProps = {
    variant: titleVariant,
    weight: 'semibold',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: [{color: colors.text}, titleStyle],
  };
  const wideStyle = showsDetail ? TALL_STYLE : SHORT_STYLE;
  const colorStyle =
    event.rsvp && event.rsvp !== 'accepted'
      ? {backgroundColor: theme.colors.surface, borderColor: colors.text}
      : {backgroundColor: colors.background, borderColor: colors.background};

  return (
    <Frame {...touchableProps} style={frame}>
      <Block style={[colorStyle, isNarrow ? NARROW_STYLE : wideStyle]}>
        {hasOneWordPerLine ? (
          title.split(/\s+/, titleLineCount).map((word, index) => (
            <Text key={index} numberOfLines={1} {...titleProps}>
              {word}
            </Text>
          ))
        ) : (
          <Text numberOfLines={titleLineCount} {...titleProps}>
            {title}
          </Text>
        )}
        {detailLines.map(line => (
          <Text
            key={line}
            variant="tag"
            weight="regular"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
            style={{color: colors.text}}>
            {line}
          </Text>
        ))}
      </Block>
    </Frame>
  );
}

const Frame = styled(Touchable)`
  position: absolute;
  padding: 1px;
`;

const Block = styled.View`
  flex: 1;
  overflow: hidden;
  border-width: 1px;
`;
