import {Pressable} from 'react-native';

const PRESSED_STYLE = {opacity: 0.6};
const DISABLED_STYLE = {opacity: 0.45};

/** The base of every control: a role, an accessibility label, and pressed and disabled states. */
export default function Touchable({
  label,
  role = 'button',
  disabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && PRESSED_STYLE,
        disabled && DISABLED_STYLE,
      ]}
      {...pressableProps}
    />
  );
}
