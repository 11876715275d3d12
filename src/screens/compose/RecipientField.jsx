import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import ContactSuggestions from '../../components/mail/ContactSuggestions';
import Input from '../../components/ui/Input';
import Stack from '../../components/ui/Stack';
import {getDisplayName} from '../../utils/conversations';
import {
  addRecipients,
  isRecipientComplete,
  parseRecipients,
} from '../../utils/recipients';
import FieldLine, {FIELD_LINE_HEIGHT} from './FieldLine';
import RecipientChip from './RecipientChip';

/** The chips and text input of the form's `field`: `to`, `cc` or `bcc`. */
export default function RecipientField({
  form,
  field,
  autoFocus,
  trailing,
  onSubmit,
}) {
  const {t} = useTranslation();
  const inputRef = useRef(null);
  const addresses = form.values[field];
  const text = form.values.typedRecipients[field];

  function updateField({added = [], removedAddress, newText = ''}) {
    form.setValues(values => {
      const remainingAddresses = values[field].filter(
        address => address !== removedAddress,
      );
      const typedRecipients = {...values.typedRecipients, [field]: newText};
      return addRecipients(
        {...values, [field]: remainingAddresses, typedRecipients},
        field,
        added,
      );
    });
  }

  function handleChangeText(newText) {
    const recipients = parseRecipients(newText);
    const isPastedList =
      recipients.length > 1 && newText.length > text.length + 1;
    updateField(
      isPastedList || isRecipientComplete(newText)
        ? {added: recipients}
        : {newText},
    );
  }

  function handleKeyPress({nativeEvent: {key}}) {
    if (key === 'Backspace' && text === '') {
      updateField({removedAddress: addresses.at(-1)});
    }
  }

  const commitText = () => updateField({added: parseRecipients(text)});

  function editAddress(address) {
    updateField({
      added: parseRecipients(text),
      removedAddress: address,
      newText: address,
    });
    inputRef.current.focus();
  }

  return (
    <>
      <FieldLine
        label={t(`mail.fields.${field}`)}
        error={form.getFieldError(field)}>
        <Chips horizontal fill wrap>
          {addresses.map(address => (
            <RecipientChip
              key={address}
              address={address}
              name={getDisplayName(form.values, address)}
              onEdit={() => editAddress(address)}
              onRemove={() =>
                updateField({removedAddress: address, newText: text})
              }
            />
          ))}
          <AddressInput
            ref={inputRef}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus={autoFocus}
            returnKeyType="next"
            inputMode="email"
            label={t(`mail.fields.${field}`)}
            submitBehavior="submit"
            value={text}
            // A partial name stays as text, so that its suggestions remain.
            onBlur={text.includes('@') ? commitText : undefined}
            onChangeText={handleChangeText}
            onKeyPress={handleKeyPress}
            onSubmitEditing={text === '' ? onSubmit : commitText}
            $minWidth={text === '' ? 24 : 160}
          />
        </Chips>
        {trailing}
      </FieldLine>
      <InsetSuggestions
        text={text}
        excludedAddresses={addresses}
        onSelect={contact => updateField({added: [contact]})}
      />
    </>
  );
}

const Chips = styled(Stack)`
  column-gap: 6px;
`;

const AddressInput = styled(Input)`
  min-width: ${({$minWidth}) => $minWidth}px;
  min-height: ${FIELD_LINE_HEIGHT}px;
`;

const InsetSuggestions = styled(ContactSuggestions)`
  margin: 8px 16px;
`;
