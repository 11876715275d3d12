import {extractText} from '../utils/html';
import Row from './ui/Row';

export default function TemplateRow({template, ...rowProps}) {
  return (
    <Row
      icon="text-box-outline"
      tone={template.preloaded ? 'primary' : 'info'}
      lineCount={1}
      title={template.name}
      subtitle={template.subject || extractText(template.bodyHtml)}
      {...rowProps}
    />
  );
}
