import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EditorToolbar from '../../components/editor/EditorToolbar';
import FormatButtons from '../../components/editor/FormatButtons';
import IconButton from '../../components/ui/IconButton';
import DraftMenu from './DraftMenu';
import ProposeTimesButton from './ProposeTimesButton';
import SignatureButton from './SignatureButton';
import TemplateButton from './TemplateButton';
import TrackingChips from './TrackingChips';
import {useAttachmentPicker} from './useAttachmentPicker';
import {useTemplateContent} from './useTemplateContent';

export default function ComposeToolbar({form, draft, editor, onDiscard}) {
  const {t} = useTranslation();
  const {attachDocuments, attachImages} = useAttachmentPicker(form);
  const insertTemplate = useTemplateContent(form, editor);
  const [showsFormats, setShowsFormats] = useState(false);

  if (showsFormats) {
    return (
      <EditorToolbar>
        <FormatButtons editor={editor} />
        <IconButton
          icon="close"
          label={t('compose.toolbar.hideFormatting')}
          onPress={() => setShowsFormats(false)}
        />
      </EditorToolbar>
    );
  }
  return (
    <>
      <TrackingChips form={form} />
      <EditorToolbar>
        <IconButton
          icon="format-size"
          label={t('compose.toolbar.formatting')}
          onPress={() => setShowsFormats(true)}
        />
        <IconButton
          icon="paperclip"
          label={t('compose.toolbar.attachFile')}
          onPress={attachDocuments}
        />
        <IconButton
          icon="image-outline"
          label={t('compose.toolbar.attachPhoto')}
          onPress={attachImages}
        />
        <TemplateButton onSelect={insertTemplate} />
        <ProposeTimesButton form={form} />
        <SignatureButton
          signatureId={draft.signatureId}
          onChange={signatureId =>
            form.setFieldValue('signatureId', signatureId)
          }
        />
        <DraftMenu draft={draft} onDiscard={onDiscard} />
      </EditorToolbar>
    </>
  );
}
