import {MAX_SIGNATURE_LINK_COUNT} from '@firmpost/common/limits/writing';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import TextField from '../../components/ui/TextField';

export default function LinkFields({form}) {
  const {t} = useTranslation();
  const {links} = form.values;
  const removeLink = removedIndex =>
    form.setFieldValue(
      'links',
      links.filter((_, index) => index !== removedIndex),
    );

  return (
    <>
      {links.map((link, index) => {
        const label = t('signatures.link', {number: index + 1});
        return (
          <TextField
            key={index}
            autoFocus={link === ''}
            autoCapitalize="none"
            autoCorrect={false}
            inputMode="url"
            returnKeyType="done"
            label={label}
            placeholder={t('compose.link.urlPlaceholder')}
            trailing={
              <IconButton
                icon="close"
                label={t('common.removeItem', {name: label})}
                onPress={() => removeLink(index)}
              />
            }
            {...form.getTextFieldProps(`links.${index}`)}
          />
        );
      })}
      {links.length < MAX_SIGNATURE_LINK_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon="link-variant-plus"
          label={t('signatures.addLink')}
          onPress={() => form.setFieldValue('links', [...links, ''])}
        />
      )}
    </>
  );
}
