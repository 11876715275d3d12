import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import FollowUpSheet from '../../components/mail/FollowUpSheet';
import Chip from '../../components/ui/Chip';
import ChipBar from '../../components/ui/ChipBar';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRequestPushPermission} from '../../hooks/usePush';
import {getSpacing} from '../../theme';

/** The read receipt and follow-up toggles. Both end in a push, so they ask for its permission. */
export default function TrackingChips({form}) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const requestPushPermission = useRequestPushPermission();
  const sheet = useDisclosure();
  const {trackReceipt, followUpDays, followUpAt} = form.values;
  const hasFollowUp = Boolean(followUpDays || followUpAt);

  const updateValues = changes =>
    form.setValues(values => ({...values, ...changes}));

  function toggleReceipt() {
    updateValues({trackReceipt: !trackReceipt});
    requestPushPermission();
  }

  function setFollowUp({date, dayCount = null}) {
    updateValues({
      followUpDays: dayCount,
      followUpAt: dayCount ? null : date.toISOString(),
    });
    requestPushPermission();
  }

  function getFollowUpLabel() {
    if (followUpDays) {
      return t('followUps.remindInDays', {count: followUpDays});
    }
    return followUpAt
      ? t('followUps.remindOn', {day: formatDay(followUpAt)})
      : t('followUps.remind');
  }

  return (
    <>
      <Bar>
        <Chip
          role="switch"
          aria-checked={trackReceipt}
          aria-selected={undefined}
          icon="check-all"
          label={t('compose.readReceipt')}
          isSelected={trackReceipt}
          onPress={toggleReceipt}
        />
        <Chip
          icon="bell-ring-outline"
          label={getFollowUpLabel()}
          isSelected={hasFollowUp}
          onPress={sheet.open}
        />
      </Bar>
      <FollowUpSheet
        {...sheet.modalProps}
        title={t('followUps.sheetTitle')}
        onSelect={setFollowUp}
        onTurnOff={
          hasFollowUp
            ? () => updateValues({followUpDays: null, followUpAt: null})
            : undefined
        }
      />
    </>
  );
}

const Bar = styled(ChipBar)`
  margin: -6px -${getSpacing('lg')} 0;
`;
