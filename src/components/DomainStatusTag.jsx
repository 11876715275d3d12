import {useTranslation} from 'react-i18next';
import Tag from './ui/Tag';

const TAGS_BY_STATUS = {
  pending: {tone: 'warning'},
  verifying: {tone: 'warning', icon: 'progress-clock'},
  active: {tone: 'success'},
  failed: {tone: 'danger', icon: 'alert-circle-outline'},
  expired: {tone: 'danger', icon: 'alert-circle-outline'},
};

export default function DomainStatusTag({status}) {
  const {t} = useTranslation();
  return (
    <Tag {...TAGS_BY_STATUS[status]} label={t(`domains.status.${status}`)} />
  );
}
