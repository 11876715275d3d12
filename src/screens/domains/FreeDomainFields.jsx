import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Notice from '../../components/ui/Notice';
import RadioRow from '../../components/ui/RadioRow';
import RowGroup from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import TextField from '../../components/ui/TextField';
import {useProfile} from '../../hooks/useAccount';

/** `form` is the result of `useFreeDomainForm`. */
export default function FreeDomainFields({form}) {
  const {t} = useTranslation();
  const suffix = `.${useProfile().data.freeDomainZone}`;
  const isTaken = form.availability?.available === false;
  const error = isTaken
    ? t('domains.free.taken')
    : (form.getFieldError('name') ?? form.checkError?.message);

  return (
    <Stack gap="sm">
      <TextField
        {...form.getTextFieldProps('name')}
        isLabelHidden
        label={t('domains.free.name')}
        placeholder={t('domains.free.placeholder')}
        suffix={suffix}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
      />
      {form.isChecking && (
        <Text variant="caption" color="textSecondary">
          {t('domains.free.checking')}
        </Text>
      )}
      {form.availability?.available && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('domains.free.available', {
            domain: form.selectedName + suffix,
          })}
          message={t('domains.free.hint')}
        />
      )}
      {isTaken && (
        <RowGroup hasIcons={false}>
          {form.availability.alternatives.map(name => (
            <AlternativeRow
              key={name}
              name={name}
              suffix={suffix}
              isSelected={name === form.selectedName}
              onPress={() => form.selectAlternative(name)}
            />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}

function AlternativeRow({name, suffix, isSelected, onPress}) {
  const title = (
    <>
      <Text weight="semibold">{name}</Text>
      <Text color="textSecondary">{suffix}</Text>
    </>
  );
  return (
    <HighlightedRow
      label={name + suffix}
      title={title}
      lineCount={1}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const HighlightedRow = styled(RadioRow)`
  background-color: ${({theme, isSelected}) => theme.colors[isSelected ? 'infoBackground' : 'transparent']};
`;
