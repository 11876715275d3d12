import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from './IconButton';
import TextField from './TextField';

export default function PasswordField({isNew = false, ...fieldProps}) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={
            isRevealed ? t('common.hidePassword') : t('common.showPassword')
          }
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
