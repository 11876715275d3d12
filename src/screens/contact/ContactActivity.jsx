import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import Row from '../../components/ui/Row';
import {useEventFormat} from '../../hooks/useEventFormat';
import ActivitySection from './ActivitySection';
import FileRow from './FileRow';

const renderFile = file => <FileRow key={file.id} file={file} />;

export default function ContactActivity({activity}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayAndHours, formatDayAndTime, formatTimeOrDay, formatTitle} =
    useEventFormat();
  const {
    conversations,
    opens,
    followUps,
    upcomingMeetings,
    pastMeetings,
    files,
  } = activity;

  const renderMeeting = event => (
    <Row
      key={event.id}
      icon="calendar-check-outline"
      tone={upcomingMeetings.includes(event) ? 'info' : 'neutral'}
      title={formatTitle(event)}
      subtitle={formatDayAndHours(event)}
      lineCount={1}
      onPress={() =>
        navigation.navigate(
          'Event',
          {event, eventId: event.id, recurrenceId: event.recurrenceId},
          {pop: true},
        )
      }
    />
  );
  const renderMessage = ({id, threadId, folder, subject}, rowProps) => (
    <Row
      key={id}
      title={subject || t('mail.noSubject')}
      lineCount={1}
      onPress={() =>
        navigation.navigate('Conversation', {threadId, folder}, {pop: true})
      }
      {...rowProps}
    />
  );
  const renderFollowUp = followUp =>
    renderMessage(followUp, {
      icon: 'bell-ring-outline',
      tone: 'warning',
      subtitle:
        followUp.status === 'due'
          ? t('followUps.noReply')
          : t('followUps.reminderAt', {time: formatDayAndTime(followUp.dueAt)}),
    });
  const renderConversation = message =>
    renderMessage(message, {
      icon: 'email-outline',
      subtitle: t('contact.conversationSummary', {
        time: formatTimeOrDay(message.receivedAt),
        snippet: message.snippet || t('mail.noText'),
      }),
    });
  const renderOpen = open =>
    renderMessage(open, {
      icon: 'check-all',
      tone: 'success',
      subtitle: t('contact.openSummary', {
        count: open.openCount,
        time: formatDayAndTime(open.lastOpenedAt),
      }),
    });

  if ([conversations, upcomingMeetings, pastMeetings].flat().length === 0) {
    return (
      <EmptyState
        icon="forum-outline"
        title={t('contact.emptyTitle')}
        message={t('contact.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ActivitySection
        title={t('contact.upcomingMeetings')}
        items={upcomingMeetings}
        renderRow={renderMeeting}
      />
      <ActivitySection
        title={t('contact.followUps')}
        items={followUps}
        renderRow={renderFollowUp}
      />
      <ActivitySection
        title={t('contact.conversations')}
        items={conversations}
        renderRow={renderConversation}
      />
      <ActivitySection
        title={t('contact.opens')}
        items={opens}
        renderRow={renderOpen}
      />
      <ActivitySection
        title={t('contact.files')}
        items={files}
        renderRow={renderFile}
      />
      <ActivitySection
        title={t('contact.pastMeetings')}
        items={pastMeetings}
        renderRow={renderMeeting}
      />
    </>
  );
}
