import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import RecoveryEmailForm from '../../components/RecoveryEmailForm';
import StepHeader from '../../components/StepHeader';
import TextButton from '../../components/ui/TextButton';
import {updatePreferences} from '../../store/preferencesSlice';
import {selectUserId} from '../../store/sessionSlice';

export default function AddRecoveryEmailScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);

  return (
    <RecoveryEmailForm
      isGuarded={false}
      header={
        <StepHeader
          title={t('onboarding.recoveryEmail.title')}
          subtitle={t('onboarding.recoveryEmail.subtitle')}
        />
      }>
      <TextButton
        label={t('onboarding.recoveryEmail.skip')}
        onPress={() =>
          dispatch(updatePreferences({recoveryPromptSkippedBy: userId}))
        }
      />
    </RecoveryEmailForm>
  );
}
