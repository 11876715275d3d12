import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import styled from 'styled-components/native';
import Icon from '../../components/ui/Icon';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {THREAD_ACTIONS} from '../../utils/threadActions';

const ACTION_WIDTH = 96;

/** Runs `leftAction` or `rightAction`, names in THREAD_ACTIONS, when a swipe uncovers that side. */
export default function SwipeActions({
  rowId,
  isEnabled,
  leftAction,
  rightAction,
  onAction,
  children,
}) {
  const swipeableRef = useRef(null);

  // The list recycles this component for other rows.
  useEffect(() => swipeableRef.current?.reset(), [rowId]);

  async function handleOpen(swipeDirection) {
    await onAction(swipeDirection === 'right' ? leftAction : rightAction);
    swipeableRef.current?.close();
  }

  const renderLeftPanel = progress => (
    <ActionPanel
      name={leftAction}
      progress={progress}
      color="swipeArchive"
      align="flex-start"
    />
  );
  const renderRightPanel = progress => (
    <ActionPanel
      name={rightAction}
      progress={progress}
      color="swipeDelete"
      align="flex-end"
    />
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      leftThreshold={ACTION_WIDTH}
      rightThreshold={ACTION_WIDTH}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leftAction && renderLeftPanel}
      renderRightActions={rightAction && renderRightPanel}
      onSwipeableOpen={handleOpen}>
      {children}
    </Swipeable>
  );
}

/** Both panels span the row, so each is visible only while its side is being uncovered. */
function ActionPanel({name, progress, color, align}) {
  const {t} = useTranslation();
  const visibilityStyle = useAnimatedStyle(() => ({
    flex: 1,
    opacity: progress.value > 0 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={visibilityStyle}>
      <Panel fill align={align} justify="center" $color={color}>
        <PanelLabel align="center" gap="xs">
          <Icon name={THREAD_ACTIONS[name].icon} color="onSolid" />
          <Text variant="tag" color="onSolid" align="center">
            {t(`mail.actions.${name}`)}
          </Text>
        </PanelLabel>
      </Panel>
    </Animated.View>
  );
}

const Panel = styled(Stack)`
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;

const PanelLabel = styled(Stack)`
  width: ${ACTION_WIDTH}px;
`;
