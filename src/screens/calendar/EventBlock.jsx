import {useWindowDimensions} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useEventFormat} from '../../hooks/useEventFormat';
import {useEventItem} from './useEventItem';

const MAX_FONT_SCALE = 1.2;
const MIN_HEIGHT_FOR_DETAIL = 48;
const MIN_HEIGHT_FOR_WRAPPED_DETAIL = 64;
// The heights that margins, borders and padding take from a block.
const NARROW_INSET = 6;
const WIDE_INSET = 8;

/** An event drawn at `frame`. An invitation that is not accepted has only an outline. */
export default function EventBlock({event, frame, isNarrow}) {
  const theme = useTheme();
  const item = useEventItem(event);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const {background, text} = item.colors;
  const colorStyle =
    event.rsvp && event.rsvp !== 'accepted'
      ? {backgroundColor: theme.colors.surface, borderColor: text}
      : {backgroundColor: background, borderColor: background};
  const contentProps = {item, colorStyle, fontScale, height: frame.height};

  return (
    <Frame {...item.touchableProps} style={frame}>
      {isNarrow ? (
        <NarrowContent {...contentProps} />
      ) : (
        <WideContent event={event} {...contentProps} />
      )}
    </Frame>
  );
}

function countLines(height, lineHeight) {
  return Math.max(Math.floor(height / lineHeight), 1);
}

/** In a week's column, the title fills whole lines and is cut with no ellipsis, which would take two letters. */
function NarrowContent({item, colorStyle, fontScale, height}) {
  const lineHeight = useTheme().typography.micro.lineHeight * fontScale;
  const lineCount = countLines(height - NARROW_INSET, lineHeight);
  const justifyContent = lineCount === 1 ? 'center' : 'flex-start';

  return (
    <NarrowBlock style={[colorStyle, {justifyContent}]}>
      <TitleClip style={{maxHeight: lineCount * lineHeight}}>
        <Text
          variant="micro"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[{color: item.colors.text}, item.titleStyle]}>
          {item.title}
        </Text>
      </TitleClip>
    </NarrowBlock>
  );
}

function getDetailLines(details, height) {
  if (height < MIN_HEIGHT_FOR_DETAIL) {
    return [];
  }
  return height < MIN_HEIGHT_FOR_WRAPPED_DETAIL
    ? [details.join(' · ')]
    : details;
}

function WideContent({event, item, colorStyle, fontScale, height}) {
  const {typography} = useTheme();
  const {formatHours} = useEventFormat();
  const unscaledHeight = height / fontScale;
  const details = [formatHours(event), item.detail].filter(Boolean);
  const detailLines = getDetailLines(details, unscaledHeight);
  const titleHeight =
    unscaledHeight -
    WIDE_INSET -
    detailLines.length * typography.tag.lineHeight;
  const Container = detailLines.length > 0 ? TallBlock : ShortBlock;

  return (
    <Container style={colorStyle}>
      <Text
        variant="detail"
        weight="semibold"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={countLines(titleHeight, typography.detail.lineHeight)}
        style={[{color: item.colors.text}, item.titleStyle]}>
        {item.title}
      </Text>
      {detailLines.map(line => (
        <Text
          key={line}
          variant="tag"
          weight="regular"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
          style={{color: item.colors.text}}>
          {line}
        </Text>
      ))}
    </Container>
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

const NarrowBlock = styled(Block)`
  padding: 1px 0 0 1px;
  border-radius: 6px;
`;

const ShortBlock = styled(Block)`
  justify-content: center;
  padding: 0 9px;
  border-radius: 8px;
`;

const TallBlock = styled(Block)`
  padding: 4px 9px 0;
  border-radius: 10px;
`;

const TitleClip = styled.View`
  overflow: hidden;
`;
