import {useTranslation} from 'react-i18next';
import {RSVP_TAGS} from '../../components/calendar/rsvpTags';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import {useApplyInvitation} from '../../hooks/useCalendar';
import {useEventFormat} from '../../hooks/useEventFormat';
import {getInterval} from '../../utils/events';
import {showErrorToast, showToast} from '../../utils/toast';

/** What an invitation means for the calendar, and the button for a change that did not apply by itself. */
export default function InvitationStatus({messageId, invitation}) {
  const {t} = useTranslation();
  const {formatTitle, formatDay, formatHours} = useEventFormat();
  const applyInvitation = useApplyInvitation();
  const {method, status, respondent, conflicts, canRespond, canApply} =
    invitation;

  function applyChange() {
    applyInvitation
      .mutateAsync({messageId})
      .then(() => showToast(t('calendar.invitation.applied')), showErrorToast);
  }

  return (
    <>
      {respondent && (
        <Notice
          {...RSVP_TAGS[respondent.rsvp]}
          title={t(`calendar.invitation.replies.${respondent.rsvp}`, {
            name: respondent.name || respondent.address,
          })}
        />
      )}
      {method === 'CANCEL' && status === 'current' && (
        <Notice
          tone="danger"
          icon="calendar-remove-outline"
          title={t('calendar.invitation.canceled')}
        />
      )}
      {conflicts.map((conflict, index) => (
        <Notice
          key={index}
          tone="warning"
          icon="calendar-alert-outline"
          title={t('calendar.invitation.conflict', {
            title: formatTitle(conflict),
          })}
          message={t('common.dayAndTime', {
            day: formatDay(getInterval(conflict).start),
            time: formatHours(conflict),
          })}
        />
      ))}
      {canRespond && conflicts.length === 0 && (
        <Notice
          tone="success"
          icon="calendar-check-outline"
          message={t('calendar.invitation.noConflict')}
        />
      )}
      {status === 'outdated' && (
        <Notice icon="history" message={t('calendar.invitation.outdated')} />
      )}
      {status === 'unconfirmed' && (
        <Notice
          tone="warning"
          icon="shield-alert-outline"
          message={t(`calendar.invitation.unconfirmed.${method}`)}
        />
      )}
      {canApply && (
        <Button
          isCompact
          needsConnection
          variant="secondary"
          label={t(
            status === 'current'
              ? 'calendar.invitation.add'
              : `calendar.invitation.apply.${method}`,
          )}
          isLoading={applyInvitation.isPending}
          onPress={applyChange}
        />
      )}
    </>
  );
}
