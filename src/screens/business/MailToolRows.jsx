import {MAX_ALIAS_COUNT} from '@firmpost/common/limits/writing';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import {useAliases} from '../../hooks/useAliases';
import {useSignatures} from '../../hooks/useSignatures';
import {useTemplates} from '../../hooks/useTemplates';
import OutOfOfficeRow from './OutOfOfficeRow';

export default function MailToolRows() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const templates = useTemplates().data;
  const signatures = useSignatures().data;
  const aliases = useAliases().data;

  function describeTemplates() {
    const ownCount = templates.filter(({preloaded}) => !preloaded).length;
    return ownCount > 0
      ? t('templates.ownCount', {count: ownCount})
      : t('templates.preloadedCount', {count: templates.length});
  }

  function describeSignatures() {
    const layout = signatures.find(({isDefault}) => isDefault)?.layout;
    if (layout) {
      return t('signatures.defaultSummary', {
        layout: t(`signatures.layouts.${layout}`),
      });
    }
    return t(
      signatures.length > 0 ? 'signatures.noDefault' : 'signatures.noneYet',
    );
  }

  return (
    <RowGroup title={t('business.yourMail')}>
      <Row
        icon="text-box-outline"
        title={t('templates.title')}
        subtitle={templates && describeTemplates()}
        onPress={() => navigation.navigate('Templates')}
      />
      <Row
        icon="draw-pen"
        title={t('signatures.title')}
        subtitle={signatures && describeSignatures()}
        onPress={() => navigation.navigate('Signatures')}
      />
      <Row
        icon="at"
        title={t('aliases.title')}
        subtitle={
          aliases &&
          t('aliases.count', {count: aliases.length, limit: MAX_ALIAS_COUNT})
        }
        onPress={() => navigation.navigate('Aliases')}
      />
      <OutOfOfficeRow />
    </RowGroup>
  );
}
