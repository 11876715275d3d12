import {useTranslation} from 'react-i18next';
import Tag from './ui/Tag';

export default function WebsiteStatusTag({
  website: {published, hasUnpublishedChanges},
}) {
  const {t} = useTranslation();
  if (!published) {
    return <Tag label={t('website.status.draft')} />;
  }
  return hasUnpublishedChanges ? (
    <Tag tone="warning" label={t('website.status.edited')} />
  ) : (
    <Tag tone="success" label={t('website.status.live')} />
  );
}
