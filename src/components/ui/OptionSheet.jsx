import styled from 'styled-components/native';
import {getRadius, getSize, getSpacing} from '../../theme';
import Icon from './Icon';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';
import {useDeferredAction} from './useDeferredAction';

/**
 * A sheet of choices, each `{label, onPress, icon, value, isSelected, isDestructive}`.
 * The choice runs once the sheet has closed, so it may open another modal.
 */
export default function OptionSheet({isVisible, title, options, onClose}) {
  const {deferAction, runDeferredAction} = useDeferredAction();

  function handleChoice(option) {
    deferAction(option.onPress);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      inset="sm"
      onClose={onClose}
      onHidden={runDeferredAction}>
      {options.map((option, index) => (
        <Option key={index} {...option} onPress={() => handleChoice(option)} />
      ))}
    </Sheet>
  );
}

function Option({
  label,
  icon,
  value,
  isSelected = false,
  isDestructive,
  onPress,
}) {
  const emphasisColor = (isDestructive && 'danger') || (isSelected && 'info');
  return (
    <OptionRow
      label={label}
      accessibilityHint={value}
      aria-selected={isSelected}
      onPress={onPress}
      $background={isSelected ? 'infoBackground' : 'transparent'}>
      {icon && <Icon name={icon} color={emphasisColor || 'text'} />}
      <Text
        fill
        color={emphasisColor || 'text'}
        weight={isSelected ? 'semibold' : 'regular'}
        // An address has no space to wrap at.
        numberOfLines={label.includes(' ') ? 2 : 1}>
        {label}
      </Text>
      {Boolean(value) && (
        <Text variant="detail" color={emphasisColor || 'textSecondary'}>
          {value}
        </Text>
      )}
    </OptionRow>
  );
}

const OptionRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('lg')};
  min-height: ${getSize('button')};
  padding: ${getSpacing('xs')} ${getSpacing('md')};
  border-radius: ${getRadius('control')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
