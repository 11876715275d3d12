import {useTranslation} from 'react-i18next';
import TemplateRow from '../../components/TemplateRow';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import HeaderButton from '../../components/ui/HeaderButton';
import QueryContent from '../../components/ui/QueryContent';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import {useTemplates} from '../../hooks/useTemplates';

const TABS = ['preloaded', 'mine'];

export default function TemplatesScreen({navigation, route}) {
  const {t} = useTranslation();
  const query = useTemplates();
  const tab = route.params?.tab ?? 'preloaded';
  const createTemplate = () => navigation.navigate('TemplateEditor', {});

  function renderTemplates(allTemplates) {
    const templates = allTemplates.filter(
      ({preloaded}) => preloaded === (tab === 'preloaded'),
    );
    if (templates.length === 0) {
      return (
        <EmptyState
          icon="text-box-plus-outline"
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
          action={{label: t('templates.new'), onPress: createTemplate}}
        />
      );
    }
    return (
      <RowGroup>
        {templates.map(template => (
          <TemplateRow
            key={template.id}
            template={template}
            onPress={() =>
              navigation.navigate(
                template.preloaded ? 'PreloadedTemplate' : 'TemplateEditor',
                {template},
              )
            }
          />
        ))}
      </RowGroup>
    );
  }

  const addButton = (
    <HeaderButton
      icon="plus"
      label={t('templates.new')}
      onPress={createTemplate}
    />
  );
  return (
    <Screen
      layout="cards"
      header={<Header title={t('templates.title')} actions={addButton} />}>
      <SegmentedControl
        options={TABS.map(value => ({
          value,
          label: t(`templates.tabs.${value}`),
        }))}
        value={tab}
        onChange={value => navigation.setParams({tab: value})}
      />
      <QueryContent query={query} errorTitle={t('templates.loadError')}>
        {renderTemplates}
      </QueryContent>
    </Screen>
  );
}
