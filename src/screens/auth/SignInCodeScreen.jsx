import {magicVerifySchema} from '@firmpost/common/schemas/auth';
import {useTranslation} from 'react-i18next';
import CodeField from '../../components/CodeField';
import FormScreen from '../../components/FormScreen';
import {useRequestMagicLink, useSignInWithCode} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';

/**
 * `code` comes from a deep link, which can also arrive while the screen is open.
 * The user confirms it, since any web page can open a link to someone else's account.
 */
export default function SignInCodeScreen({route}) {
  const {email, code = ''} = route.params;
  return <SignInCodeForm key={code} email={email} linkCode={code} />;
}

function SignInCodeForm({email, linkCode}) {
  const {t} = useTranslation();
  const signIn = useSignInWithCode();
  const requestLink = useRequestMagicLink();
  const form = useForm({
    initialValues: {email, code: linkCode},
    schema: magicVerifySchema,
    onSubmit: values => signIn.mutateAsync(values),
  });

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      title={t('auth.signInCode.title')}
      intro={t('auth.signInCode.intro', {email})}
      submitLabel={t('auth.welcome.signIn')}>
      <CodeField
        form={form}
        autoFocus={!linkCode}
        onResend={() => requestLink.mutateAsync(email)}
      />
    </FormScreen>
  );
}
