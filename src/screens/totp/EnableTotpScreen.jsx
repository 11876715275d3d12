import {useEnableTotp, useStartTotpSetup} from '../../hooks/useTotp';
import AuthenticatorStep from './AuthenticatorStep';
import PasswordStep from './PasswordStep';
import RecoveryCodesStep from './RecoveryCodesStep';

export default function EnableTotpScreen() {
  const startSetup = useStartTotpSetup();
  const enableTotp = useEnableTotp();

  if (enableTotp.data) {
    return <RecoveryCodesStep codes={enableTotp.data} />;
  }
  if (startSetup.data) {
    return (
      <AuthenticatorStep
        setup={startSetup.data}
        onSubmit={enableTotp.mutateAsync}
      />
    );
  }
  return (
    <PasswordStep
      textKey="settings.totp.setup"
      onSubmit={startSetup.mutateAsync}
    />
  );
}
