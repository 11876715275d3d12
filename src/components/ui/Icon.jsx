import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from 'styled-components/native';

/** A decorative Material Design icon. `color` is a key of the theme's colors. */
export default function Icon({name, size = 22, color = 'text', style}) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={theme.colors[color]}
      style={style}
    />
  );
}
