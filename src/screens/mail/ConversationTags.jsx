import {useTranslation} from 'react-i18next';
import TagLine from '../../components/mail/TagLine';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useStatusTag} from '../../hooks/useStatusTag';

export default function ConversationTags({conversation}) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const {attachmentCount, attachmentName, followUp} = conversation;

  function getAttachmentTag() {
    // Calendars attach the same event twice, under names such as invite.ics.
    if (/\.ics$/i.test(attachmentName)) {
      return {icon: 'calendar-outline', label: t('mail.calendarAttachment')};
    }
    return {
      icon: 'paperclip',
      label: attachmentName,
      suffix: attachmentCount > 1 ? `+${attachmentCount - 1}` : undefined,
    };
  }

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
    attachmentCount > 0 && getAttachmentTag(),
  ];
  return <TagLine tags={tags} />;
}
