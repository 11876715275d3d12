import {CALENDAR_MIME_TYPES} from '@firmpost/common/schemas/calendar';
import Card from '../../components/ui/Card';
import {useInvitation} from '../../hooks/useCalendar';
import AttachmentCard from './AttachmentCard';
import DeliveryNotice from './DeliveryNotice';
import InvitationCard from './InvitationCard';
import MessageBody from './MessageBody';
import MessageHeader from './MessageHeader';
import PendingNotice from './PendingNotice';
import TrackingNotices from './TrackingNotices';

const isCalendarPart = ({mime}) => CALENDAR_MIME_TYPES.includes(mime);

export default function ExpandedMessage({message, onCollapse}) {
  const invitation = useInvitation(message.id, {
    enabled:
      message.state === 'received' && message.attachments.some(isCalendarPart),
  }).data;
  // The card replaces a scheduling message's parts. A published file, such as a ticket, can still be shared.
  const attachments =
    invitation && invitation.method !== 'PUBLISH'
      ? message.attachments.filter(attachment => !isCalendarPart(attachment))
      : message.attachments;

  return (
    <Card gap="md">
      <MessageHeader message={message} onCollapse={onCollapse} />
      {message.state === 'pending_send' && <PendingNotice message={message} />}
      {message.state !== 'received' && <DeliveryNotice message={message} />}
      {message.state !== 'received' && <TrackingNotices message={message} />}
      {invitation && (
        <InvitationCard messageId={message.id} invitation={invitation} />
      )}
      <MessageBody message={message} />
      {attachments.map(attachment => (
        <AttachmentCard key={attachment.id} attachment={attachment} />
      ))}
    </Card>
  );
}
