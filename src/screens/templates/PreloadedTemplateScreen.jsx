import {useTranslation} from 'react-i18next';
import HtmlBody from '../../components/mail/HtmlBody';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import Header from '../../components/ui/Header';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {createDraft} from '../../utils/drafts';

// The editor and the sent message show paragraphs and lists without margins.
const EDITOR_STYLE = '<style>p, ul, ol { margin: 0; }</style>';

export default function PreloadedTemplateScreen({navigation, route}) {
  const {t} = useTranslation();
  const {name, subject, bodyHtml} = route.params.template;

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('templates.copy')}
        onPress={() =>
          navigation.navigate('TemplateEditor', {
            template: {name, subject, bodyHtml},
          })
        }
      />
      <Button
        label={t('templates.use')}
        onPress={() =>
          navigation.navigate('Compose', {
            draft: createDraft({subject, bodyHtml}),
          })
        }
      />
    </ButtonRow>
  );
  return (
    <Screen layout="cards" header={<Header title={name} />} footer={footer}>
      <Card gap="md">
        <Text weight="semibold">{subject}</Text>
        <Divider />
        <HtmlBody message={{bodyHtml: EDITOR_STYLE + bodyHtml}} />
      </Card>
      <Notice
        tone="info"
        icon="code-braces"
        message={t('templates.placeholderHint')}
      />
    </Screen>
  );
}
