import Avatar from '../../components/ui/Avatar';
import Row from '../../components/ui/Row';
import {useProfile} from '../../hooks/useAccount';

export default function AttendeeRow({attendee, trailing, onPress}) {
  const {mailbox, fromAddresses} = useProfile().data;
  const {address} = attendee;
  const isSelf = fromAddresses.includes(address);
  const name = isSelf ? mailbox.displayName : attendee.name;
  return (
    <Row
      leading={<Avatar address={address} name={name} />}
      title={name || address}
      subtitle={name && address}
      lineCount={1}
      trailing={trailing}
      hasChevron={false}
      onPress={isSelf ? undefined : onPress}
    />
  );
}
