import TagLine from '../../components/mail/TagLine';
import {useStatusTag} from '../../hooks/useStatusTag';

export default function ConversationTags({conversation}) {
  const {attachmentCount, attachmentName} = conversation;
  const tags = [
    useStatusTag(conversation),
    attachmentCount > 0 && {icon: 'paperclip', label: attachmentName},
    attachmentCount > 1 && {label: `+${attachmentCount - 1}`},
  ];
  return <TagLine tags={tags} />;
}
