import {useState} from 'react';
import styled from 'styled-components/native';
import {getRadius, getSize, getSpacing} from '../../theme';
import FieldError from './FieldError';
import Input from './Input';
import Stack from './Stack';
import Text from './Text';

function getBorderColor(error, isFocused) {
  if (error) {
    return 'danger';
  }
  return isFocused ? 'info' : 'borderStrong';
}

/**
 * A labeled input with its error or hint below. `suffix` is fixed text after the value,
 * `trailing` a control inside the frame, and `labelAction` a control beside the label.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  labelAction,
  error,
  hint,
  suffix,
  trailing,
  background = 'surface',
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const FieldInput = inputProps.multiline ? MultilineInput : SingleLineInput;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Stack gap="sm">
      {!isLabelHidden && (
        <Stack horizontal justify="space-between">
          <Text aria-hidden variant="detail" weight="semibold">
            {label}
          </Text>
          {labelAction && <LabelAction>{labelAction}</LabelAction>}
        </Stack>
      )}
      <Frame
        $background={background}
        $border={getBorderColor(error, isFocused)}
        $hasTrailing={Boolean(trailing)}>
        <FieldInput
          label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Suffix variant="detail" color="textSecondary" numberOfLines={1}>
            {suffix}
          </Suffix>
        )}
        {trailing}
      </Frame>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const LabelAction = styled.View`
  margin: -${getSpacing('md')} 0;
`;

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('xs')};
  padding-left: 14px;
  padding-right: ${({$hasTrailing}) => ($hasTrailing ? 2 : 14)}px;
  border-radius: ${getRadius('control')};
  border-width: 1px;
  border-color: ${({theme, $border}) => theme.colors[$border]};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const SingleLineInput = styled(Input)`
  min-height: ${getSize('field')};
`;

const MultilineInput = styled(Input).attrs({textAlignVertical: 'top'})`
  min-height: 120px;
  padding: 14px 0;
`;

const Suffix = styled(Text)`
  max-width: 62%;
`;
