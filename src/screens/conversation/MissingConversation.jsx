import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function MissingConversation({onBack}) {
  const {t} = useTranslation();
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="email-remove-outline"
        title={t('mail.conversation.missingTitle')}
        message={t('mail.conversation.missingMessage')}
        action={{label: t('common.goBack'), onPress: onBack}}
      />
    </Screen>
  );
}
