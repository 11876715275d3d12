import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

export default function FieldError({message, style}) {
  if (!message) {
    return null;
  }
  return (
    <Stack horizontal gap="xs" align="flex-start" style={style}>
      <Icon name="alert-circle-outline" size={17} color="danger" />
      <Text
        fill
        role="alert"
        aria-live="polite"
        variant="caption"
        color="danger">
        {message}
      </Text>
    </Stack>
  );
}
