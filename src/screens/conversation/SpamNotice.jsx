import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';

export default function SpamNotice({reason, onNotSpam}) {
  const {t} = useTranslation();
  return (
    <Notice
      tone={reason === 'dmarc' ? 'danger' : 'warning'}
      icon="alert-octagon-outline"
      message={t(`mail.spamReasons.${reason ?? 'score'}`)}
      action={{label: t('mail.actions.notSpam'), onPress: onNotSpam}}
    />
  );
}
