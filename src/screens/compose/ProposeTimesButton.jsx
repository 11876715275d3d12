import {useTranslation} from 'react-i18next';
import ProposeTimesSheet from '../../components/calendar/ProposeTimesSheet';
import IconButton from '../../components/ui/IconButton';
import {useAliasAddresses} from '../../hooks/useAliases';
import {useDisclosure} from '../../hooks/useDisclosure';
import {showErrorToast} from '../../utils/toast';

export default function ProposeTimesButton({form}) {
  const {t} = useTranslation();
  const aliasAddresses = useAliasAddresses();
  const sheet = useDisclosure();
  const {fromAddress, proposedTimes} = form.values;

  function openSheet() {
    if (aliasAddresses.includes(fromAddress)) {
      showErrorToast({message: t('errors.proposal_from_alias')});
    } else {
      sheet.open();
    }
  }

  return (
    <>
      <IconButton
        icon="calendar-clock-outline"
        label={t('booking.propose.title')}
        onPress={openSheet}
      />
      <ProposeTimesSheet
        {...sheet.modalProps}
        initialStarts={proposedTimes}
        onConfirm={starts => form.setFieldValue('proposedTimes', starts)}
      />
    </>
  );
}
