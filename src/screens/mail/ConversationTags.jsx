import {useTranslation} from 'react-i18next';
import TagLine from '../../components/mail/TagLine';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useStatusTag} from '../../hooks/useStatusTag';

export default function ConversationTags({conversation}) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const {attachmentCount, attachmentName, followUp} = conversation;
  const tags = [
    useStatusTag(conversation),
    followUp && {
      tone: 'warning',
      icon: 'bell-ring-outline',
      label:
        followUp.status === 'due'
          ? t('followUps.noReply')
          : formatDay(followUp.dueAt),
    },
    attachmentCount > 0 && {
      icon: 'paperclip',
      label: attachmentName,
      suffix: attachmentCount > 1 ? `+${attachmentCount - 1}` : undefined,
    },
  ];
  return <TagLine tags={tags} />;
}
