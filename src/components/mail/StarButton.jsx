import {useTranslation} from 'react-i18next';
import IconButton from '../ui/IconButton';

export default function StarButton({subject, isStarred, ...buttonProps}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'star' : 'iconMuted'}
      label={t(isStarred ? 'mail.unstarSubject' : 'mail.starSubject', {
        subject,
      })}
      {...buttonProps}
    />
  );
}
