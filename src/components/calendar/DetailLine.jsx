import {useOpenUrl} from '../../hooks/useOpenUrl';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

const URL_PATTERN = /(https?:\/\/[^\s<>"]{0,2000}[^\s<>"'.,;:!?)\]])/;

/** An icon beside `text`, in which web addresses such as meeting links can be pressed. */
export default function DetailLine({icon, text, variant = 'row'}) {
  const openUrl = useOpenUrl();
  if (!text) {
    return null;
  }

  // `split` puts each match of the capturing group at an odd index.
  const parts = text.split(URL_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text
        key={index}
        role="link"
        variant={variant}
        color="info"
        onPress={() => openUrl(part)}>
        {part}
      </Text>
    ),
  );

  return (
    <Stack horizontal gap="md" align="flex-start">
      <Icon name={icon} size={20} color="textSecondary" />
      <Stack fill>
        <Text variant={variant} selectable>
          {parts}
        </Text>
      </Stack>
    </Stack>
  );
}
