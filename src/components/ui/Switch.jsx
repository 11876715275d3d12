import {Switch as NativeSwitch} from 'react-native';
import {useTheme} from 'styled-components/native';

export default function Switch({label, ...switchProps}) {
  const {colors} = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      ios_backgroundColor={colors.borderStrong}
      thumbColor={colors.onSolid}
      trackColor={{false: colors.borderStrong, true: colors.switchOn}}
      {...switchProps}
    />
  );
}
