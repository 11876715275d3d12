import {DELETION_GRACE_DAY_COUNT} from '@firmpost/common/limits/accounts';
import {loginSchema} from '@firmpost/common/schemas/auth';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';
import Button from '../../components/ui/Button';
import EmailField from '../../components/ui/EmailField';
import FormError from '../../components/ui/FormError';
import Notice from '../../components/ui/Notice';
import OfflineBanner from '../../components/ui/OfflineBanner';
import PasswordField from '../../components/ui/PasswordField';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import TextButton from '../../components/ui/TextButton';
import {useSignInWithPassword} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';
import {useNextField} from '../../hooks/useNextField';
import {selectSessionEndReason} from '../../store/sessionSlice';
import {getColor, getRadius, getSpacing} from '../../theme';
import MagicLinkButton from './MagicLinkButton';
import {useResumeSignUp} from './pendingSignUp';
import WelcomeHero from './WelcomeHero';

export default function WelcomeScreen({navigation}) {
  const {t} = useTranslation();
  const endReason = useSelector(selectSessionEndReason);
  const signIn = useSignInWithPassword();
  const [passwordRef, nextToPassword] = useNextField();
  const form = useForm({
    initialValues: {email: '', password: ''},
    schema: loginSchema,
    onSubmit: credentials => signIn.mutateAsync(credentials),
  });

  useResumeSignUp();

  function handleForgotPassword() {
    navigation.navigate('ForgotPassword', {email: form.values.email});
  }

  return (
    <Screen layout="plain" background="surface" isHeaderScrollable>
      <WelcomeHero />
      <Panel gap="md">
        <OfflineBanner isInset={false} message={t('offline.signIn')} />
        {['expired', 'deleted'].includes(endReason) && (
          <Notice
            tone="info"
            icon="information-outline"
            message={t(`auth.welcome.${endReason}`, {
              count: DELETION_GRACE_DAY_COUNT,
            })}
          />
        )}
        <EmailField
          {...form.getTextFieldProps('email')}
          {...nextToPassword}
          label={t('auth.email')}
          autoComplete="username"
          background="background"
        />
        <PasswordField
          {...form.getTextFieldProps('password')}
          ref={passwordRef}
          label={t('auth.password')}
          labelAction={
            <TextButton
              label={t('auth.welcome.forgot')}
              onPress={handleForgotPassword}
            />
          }
          background="background"
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <FormError message={form.formError} />
        <SignInButton
          label={t('auth.welcome.signIn')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <MagicLinkButton form={form} />
        <Stack horizontal wrap justify="center">
          <Text variant="detail" color="textSecondary">
            {t('auth.welcome.newHere')}{' '}
          </Text>
          <TextButton
            label={t('auth.welcome.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </Stack>
      </Panel>
    </Screen>
  );
}

const Panel = styled(Stack)`
  margin-top: -${getRadius('sheet')};
  padding: ${getSpacing('xl')} ${getSpacing('lg')} 0;
  border-top-left-radius: ${getRadius('sheet')};
  border-top-right-radius: ${getRadius('sheet')};
  background-color: ${getColor('surface')};
`;

const SignInButton = styled(Button)`
  margin-top: ${getSpacing('sm')};
`;
