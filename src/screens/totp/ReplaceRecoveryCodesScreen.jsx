import {useReplaceRecoveryCodes} from '../../hooks/useTotp';
import PasswordStep from './PasswordStep';
import RecoveryCodesStep from './RecoveryCodesStep';

export default function ReplaceRecoveryCodesScreen() {
  const replaceCodes = useReplaceRecoveryCodes();

  if (replaceCodes.data) {
    return <RecoveryCodesStep codes={replaceCodes.data} />;
  }
  return (
    <PasswordStep
      textKey="settings.totp.replace"
      onSubmit={replaceCodes.mutateAsync}
    />
  );
}
