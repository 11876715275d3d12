import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Logo from '../../components/Logo';
import StepHeader from '../../components/StepHeader';
import ErrorState from '../../components/ui/ErrorState';
import Screen from '../../components/ui/Screen';
import Spinner from '../../components/ui/Spinner';
import Stack from '../../components/ui/Stack';
import {useProfile} from '../../hooks/useAccount';

/** Continues the splash screen until the profile decides which screen comes first. */
export default function LoadProfileScreen() {
  const {t} = useTranslation();
  const profileQuery = useProfile();

  if (profileQuery.isError) {
    return (
      <Screen header={<StepHeader title={t('auth.welcome.brand')} />}>
        <ErrorState
          title={t('app.loadError')}
          error={profileQuery.error}
          onRetry={profileQuery.refetch}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="list" background="header">
      <Stack fill align="center" justify="center">
        <Logo size={96} />
        <SplashSpinner color="onHeaderSecondary" />
      </Stack>
    </Screen>
  );
}

const SplashSpinner = styled(Spinner)`
  position: absolute;
  bottom: 25%;
`;
