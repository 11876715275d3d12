import Avatar from '../../components/ui/Avatar';
import Row from '../../components/ui/Row';

export default function AttendeeRow({attendee: {address, name}, trailing}) {
  return (
    <Row
      leading={<Avatar address={address} name={name} />}
      title={name || address}
      subtitle={name && address}
      lineCount={1}
      trailing={trailing}
    />
  );
}
