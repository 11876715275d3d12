import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import {useTabBarEdges} from '../hooks/useBottomInset';
import {getColor, getRadius, getSize, getSpacing} from '../theme';
import BottomFade from './BottomFade';

const MAX_BADGE_COUNT = 99;

/** The floating pill. A tab's options are `title`, `tabBarIconName` and `tabBarBadge`. */
export default function TabBar({state, descriptors, navigation}) {
  const theme = useTheme();
  const {bottom, top} = useTabBarEdges();

  function handlePress(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <>
      <BottomFade height={top} />
      <Pill role="tablist" $bottom={bottom} style={theme.shadows.floating}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => handlePress(route)}
          />
        ))}
      </Pill>
    </>
  );
}

function Tab({options, isSelected, onPress}) {
  const {t} = useTranslation();
  const {title, tabBarIconName: icon, tabBarBadge: count} = options;
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <TabButton
      role="tab"
      label={title}
      accessibilityHint={count > 0 ? t('common.newCount', {count}) : undefined}
      aria-selected={isSelected}
      onPress={onPress}
      $background={isSelected ? 'primary' : 'transparent'}>
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={24}
        color={color}
      />
      <TabLabel
        variant="tab"
        align="center"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}>
        {title}
      </TabLabel>
      {count > 0 && (
        <Badge>
          <Text variant="tab" color="onSolid" allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </Badge>
      )}
    </TabButton>
  );
}

const Pill = styled.View`
  position: absolute;
  left: ${getSpacing('lg')};
  right: ${getSpacing('lg')};
  bottom: ${({$bottom}) => $bottom}px;
  flex-direction: row;
  height: ${getSize('tabBar')};
  padding: ${getSpacing('xs')};
  border-radius: ${getRadius('pill')};
  border-width: 1px;
  border-color: ${getColor('border')};
  background-color: ${getColor('surface')};
`;

const TabButton = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const TabLabel = styled(Text)`
  min-width: 48px;
  margin: 0 5px;
`;

const Badge = styled.View`
  position: absolute;
  top: 3px;
  left: 54%;
  min-width: 18px;
  height: 18px;
  align-items: center;
  justify-content: center;
  padding: 0 ${getSpacing('xs')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('badge')};
`;
