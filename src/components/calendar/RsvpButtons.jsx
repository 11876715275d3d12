import {RSVP_CHOICES} from '@firmpost/common/schemas/calendar';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {getSpacing} from '../../theme';
import {showErrorToast, showToast} from '../../utils/toast';
import Button from '../ui/Button';
import Stack from '../ui/Stack';

/** Yes, Maybe and No. A choice other than `value` is sent with `mutation`, as `{...variables, rsvp}`. */
export default function RsvpButtons({value, mutation, variables}) {
  const {t} = useTranslation();

  function sendRsvp(rsvp) {
    if (rsvp !== value && !mutation.isPending) {
      mutation
        .mutateAsync({...variables, rsvp})
        .then(() => showToast(t('calendar.rsvp.sent')), showErrorToast);
    }
  }

  return (
    <Stack horizontal gap="sm">
      {RSVP_CHOICES.map(rsvp => (
        <Choice
          key={rsvp}
          isCompact
          needsConnection
          variant={rsvp === value ? 'primary' : 'secondary'}
          icon={rsvp === value ? 'check' : undefined}
          label={t(`calendar.rsvp.choices.${rsvp}`)}
          aria-selected={rsvp === value}
          isLoading={mutation.isPending && mutation.variables.rsvp === rsvp}
          onPress={() => sendRsvp(rsvp)}
        />
      ))}
    </Stack>
  );
}

const Choice = styled(Button)`
  flex-grow: 1;
  gap: ${getSpacing('xs')};
  padding: 0 ${getSpacing('xs')};
`;
