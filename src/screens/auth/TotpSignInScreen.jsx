import {
  recoveryCodeSchema,
  totpCodeSchema,
} from '@firmpost/common/schemas/totp';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import CodeField from '../../components/CodeField';
import FormScreen from '../../components/FormScreen';
import TextButton from '../../components/ui/TextButton';
import {useSignInWithTotp} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';

const METHODS = {
  authenticator: {
    schema: totpCodeSchema,
    inputMode: 'numeric',
    alternative: 'recovery',
  },
  recovery: {
    schema: recoveryCodeSchema,
    inputMode: 'text',
    alternative: 'authenticator',
  },
};

export default function TotpSignInScreen({route}) {
  const [method, setMethod] = useState('authenticator');
  return (
    <SecondFactorForm
      key={method}
      method={method}
      totpToken={route.params.totpToken}
      onChangeMethod={setMethod}
    />
  );
}

function SecondFactorForm({method, totpToken, onChangeMethod}) {
  const {t} = useTranslation();
  const {schema, inputMode, alternative} = METHODS[method];
  const signIn = useSignInWithTotp();
  const form = useForm({
    initialValues: {code: ''},
    schema,
    onSubmit: ({code}) => signIn.mutateAsync({totpToken, code}),
  });

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      title={t('settings.totp.title')}
      intro={t(`auth.totp.${method}.intro`)}
      submitLabel={t('auth.welcome.signIn')}>
      <CodeField
        form={form}
        label={t(`auth.totp.${method}.label`)}
        labelAction={null}
        inputMode={inputMode}
        autoFocus
      />
      <TextButton
        label={t(`auth.totp.${alternative}.choose`)}
        onPress={() => onChangeMethod(alternative)}
      />
    </FormScreen>
  );
}
