import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useNextField} from '../hooks/useNextField';
import {getSpacing} from '../theme';
import {getPersonalLocalParts, suggestLocalParts} from '../utils/localParts';
import Chip from './ui/Chip';
import ChipBar from './ui/ChipBar';
import Stack from './ui/Stack';
import TextField from './ui/TextField';

// A longer domain would leave no room to type in on a small phone.
const MAX_SUFFIX_DOMAIN_LENGTH = 20;

/** The `displayName` and `localPart` fields. The address follows the name until the user picks one. */
export default function MailboxFields({form, nameLabel, domainName}) {
  const {t} = useTranslation();
  const [addressRef, nextToAddress] = useNextField();
  const {displayName, localPart} = form.values;
  const domainProps =
    domainName.length > MAX_SUFFIX_DOMAIN_LENGTH
      ? {hint: `${localPart}@${domainName}`}
      : {suffix: `@${domainName}`};

  function handleNameChange(nextName) {
    const [suggestion = ''] = getPersonalLocalParts(displayName);
    const [nextSuggestion = ''] = getPersonalLocalParts(nextName);
    form.setValues({
      ...form.values,
      displayName: nextName,
      localPart: localPart === suggestion ? nextSuggestion : localPart,
    });
  }

  return (
    <>
      <TextField
        {...form.getTextFieldProps('displayName')}
        {...nextToAddress}
        label={nameLabel}
        autoCapitalize="words"
        autoComplete="name"
        onChangeText={handleNameChange}
      />
      <Stack gap="xs">
        <TextField
          {...form.getTextFieldProps('localPart')}
          {...domainProps}
          ref={addressRef}
          label={t('onboarding.mailbox.address')}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="done"
        />
        <Suggestions>
          {suggestLocalParts(displayName).map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === localPart}
              onPress={() => form.setFieldValue('localPart', suggestion)}
            />
          ))}
        </Suggestions>
      </Stack>
    </>
  );
}

const Suggestions = styled(ChipBar)`
  margin: 0 -${getSpacing('lg')};
`;
