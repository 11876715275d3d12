import {useTranslation} from 'react-i18next';
import TemplateRow from '../../components/TemplateRow';
import IconButton from '../../components/ui/IconButton';
import QueryContent from '../../components/ui/QueryContent';
import Sheet from '../../components/ui/Sheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTemplates} from '../../hooks/useTemplates';

const sortOwnFirst = templates =>
  [...templates].sort((a, b) => a.preloaded - b.preloaded);

export default function TemplateButton({onSelect}) {
  const {t} = useTranslation();
  const query = useTemplates();
  const sheet = useDisclosure();

  function selectTemplate(template) {
    sheet.close();
    onSelect(template);
  }

  return (
    <>
      <IconButton
        icon="text-box-outline"
        label={t('templates.insert')}
        onPress={sheet.open}
      />
      <Sheet {...sheet.modalProps} inset="sm" title={t('templates.insert')}>
        <QueryContent query={query} errorTitle={t('templates.loadError')}>
          {templates =>
            sortOwnFirst(templates).map(template => (
              <TemplateRow
                key={template.id}
                template={template}
                hasChevron={false}
                onPress={() => selectTemplate(template)}
              />
            ))
          }
        </QueryContent>
      </Sheet>
    </>
  );
}
