import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import FormatButtons from '../../components/editor/FormatButtons';
import Dialog from '../../components/ui/Dialog';
import IconButton from '../../components/ui/IconButton';
import Stack from '../../components/ui/Stack';
import {useDisclosure} from '../../hooks/useDisclosure';
import {getSpacing} from '../../theme';
import {useAttachmentPicker} from './useAttachmentPicker';

export default function ComposeToolbar({form, editor, onDiscard}) {
  const {t} = useTranslation();
  const {attachDocuments, attachImages} = useAttachmentPicker(form);
  const discardDialog = useDisclosure();
  const [showsFormats, setShowsFormats] = useState(false);

  function confirmDiscard() {
    discardDialog.close();
    onDiscard();
  }

  if (showsFormats) {
    return (
      <Toolbar horizontal>
        <FormatButtons editor={editor} />
        <Stack fill />
        <IconButton
          icon="close"
          label={t('compose.toolbar.hideFormatting')}
          onPress={() => setShowsFormats(false)}
        />
      </Toolbar>
    );
  }
  return (
    <Toolbar horizontal>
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
      <Stack fill />
      <IconButton
        icon="trash-can-outline"
        label={t('compose.discard.action')}
        onPress={discardDialog.open}
      />
      <Dialog
        {...discardDialog.modalProps}
        isDestructive
        title={t('compose.discard.title')}
        message={t('compose.discard.message')}
        confirmLabel={t('compose.discard.confirm')}
        onConfirm={confirmDiscard}
      />
    </Toolbar>
  );
}

const Toolbar = styled(Stack)`
  margin: -${getSpacing('sm')};
`;
