import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import {useVerifyDomain} from '../../hooks/useDomains';
import {showErrorToast, showToast} from '../../utils/toast';

export default function VerifyButtons({domain, isOnboarding}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const verifyDomain = useVerifyDomain();

  function showResult({records}) {
    const isComplete = records.every(record => record.ok || !record.isRequired);
    showToast(
      isComplete
        ? t('domains.records.verified', {domain: domain.name})
        : t('domains.records.notVerified'),
    );
  }

  return (
    <ButtonRow>
      {isOnboarding && (
        <Button
          label={t('domains.records.finishLater')}
          variant="secondary"
          onPress={() => navigation.navigate('CreateMailbox')}
        />
      )}
      <Button
        label={
          domain.status === 'active'
            ? t('domains.records.verifyAgain')
            : t('domains.records.verify')
        }
        variant={domain.status === 'active' ? 'secondary' : 'primary'}
        needsConnection
        isLoading={verifyDomain.isPending}
        onPress={() =>
          verifyDomain.mutateAsync(domain.id).then(showResult, showErrorToast)
        }
      />
    </ButtonRow>
  );
}
