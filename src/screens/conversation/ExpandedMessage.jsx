import Card from '../../components/ui/Card';
import AttachmentCard from './AttachmentCard';
import DeliveryNotice from './DeliveryNotice';
import MessageBody from './MessageBody';
import MessageHeader from './MessageHeader';
import PendingNotice from './PendingNotice';
import TrackingNotices from './TrackingNotices';

export default function ExpandedMessage({message, onCollapse}) {
  return (
    <Card gap="md">
      <MessageHeader message={message} onCollapse={onCollapse} />
      {message.state === 'pending_send' && <PendingNotice message={message} />}
      {message.state !== 'received' && <DeliveryNotice message={message} />}
      {message.state !== 'received' && <TrackingNotices message={message} />}
      <MessageBody message={message} />
      {message.attachments.map(attachment => (
        <AttachmentCard key={attachment.id} attachment={attachment} />
      ))}
    </Card>
  );
}
