import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import ContactSuggestions from '../../components/mail/ContactSuggestions';
import EmailField from '../../components/ui/EmailField';
import RemoveButton from '../../components/ui/RemoveButton';
import RowGroup from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import {getColor} from '../../theme';
import {isRecipientComplete} from '../../utils/recipients';
import AttendeeRow from './AttendeeRow';
import {addAttendees} from './eventForm';

export default function AttendeeField({form}) {
  const {t} = useTranslation();
  const {values, setValues} = form;
  const {attendees, typedAttendees} = values;

  function handleChangeText(text) {
    const typedValues = {...values, typedAttendees: text};
    setValues(
      isRecipientComplete(text) ? addAttendees(typedValues) : typedValues,
    );
  }

  function commitText() {
    form.setFieldTouched('typedAttendees', true, false);
    setValues(addAttendees(values));
  }

  const removeAttendee = attendee =>
    form.setFieldValue(
      'attendees',
      attendees.filter(other => other !== attendee),
    );

  return (
    <Stack gap="sm">
      <EmailField
        autoComplete="off"
        returnKeyType="done"
        label={t('calendar.editor.guests')}
        placeholder={t('calendar.editor.guestsPlaceholder')}
        hint={typedAttendees ? undefined : t('calendar.editor.guestsHint')}
        error={
          form.getFieldError('typedAttendees') ??
          form.getFieldError('attendees')
        }
        value={typedAttendees}
        onChangeText={handleChangeText}
        onSubmitEditing={commitText}
      />
      <Suggestions
        text={typedAttendees}
        excludedAddresses={attendees.map(({address}) => address)}
        onSelect={contact => setValues(addAttendees(values, [contact]))}
      />
      {attendees.length > 0 && (
        <RowGroup>
          {attendees.map(attendee => (
            <AttendeeRow
              key={attendee.address}
              attendee={attendee}
              trailing={
                <RemoveButton
                  name={attendee.address}
                  onPress={() => removeAttendee(attendee)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}

const Suggestions = styled(ContactSuggestions)`
  background-color: ${getColor('surface')};
`;
