import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import RichTextField from '../../components/editor/RichTextField';
import SignaturePreview from '../../components/signature/SignaturePreview';
import FieldError from '../../components/ui/FieldError';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import {useEditor} from '../../hooks/useEditor';
import {getSpacing} from '../../theme';
import ComposeHeader from './ComposeHeader';
import ComposeNotices from './ComposeNotices';
import ComposeToolbar from './ComposeToolbar';
import DraftAttachments from './DraftAttachments';
import EnvelopeFields from './EnvelopeFields';
import PlaceholderDialog from './PlaceholderDialog';
import ProposedTimes from './ProposedTimes';
import QuotedMessage from './QuotedMessage';
import {useComposer} from './useComposer';

export default function ComposeScreen({route}) {
  const {t} = useTranslation();
  const {draft: initialDraft, previousSendAt, failureMessage} = route.params;
  const {
    form,
    draft,
    signature,
    placeholderDialogProps,
    sendMessage,
    discardMessage,
  } = useComposer(initialDraft);
  const editor = useEditor();
  const scrollRef = useRef(null);
  const quotedMessageId =
    initialDraft.replyToMessageId ?? initialDraft.forwardMessageId;

  // The fields that can block a send are above a long message.
  useEffect(() => {
    if (form.submitCount > 0) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [form.submitCount]);

  return (
    <Screen
      layout="plain"
      offlineMessage={t('offline.compose')}
      background="surface"
      scrollRef={scrollRef}
      header={
        <ComposeHeader
          draft={initialDraft}
          previousSendAt={previousSendAt}
          isSending={form.isSubmitting}
          onSend={sendMessage}
        />
      }
      footer={
        <ComposeToolbar
          draft={draft}
          form={form}
          editor={editor}
          onDiscard={discardMessage}
        />
      }>
      <ComposeNotices
        error={form.formError ?? failureMessage}
        previousSendAt={previousSendAt}
      />
      <EnvelopeFields form={form} onSubjectSubmit={editor.focusEditor} />
      <Body gap="md">
        <RichTextField
          editor={editor}
          label={t('compose.body')}
          placeholder={t('compose.bodyPlaceholder')}
          autoFocus={initialDraft.to.length > 0 && initialDraft.bodyHtml === ''}
          initialHtml={initialDraft.bodyHtml}
          onChangeHtml={html => form.setFieldValue('bodyHtml', html)}
        />
        <FieldError message={form.getFieldError('bodyHtml')} />
        <ProposedTimes form={form} />
        {signature && <SignaturePreview signature={signature} />}
        <DraftAttachments
          attachments={form.values.attachments}
          onChange={attachments =>
            form.setFieldValue('attachments', attachments)
          }
        />
        <FieldError message={form.getFieldError('attachments')} />
        {quotedMessageId && <QuotedMessage messageId={quotedMessageId} />}
      </Body>
      <BlankArea
        accessible={false}
        tabIndex={-1}
        onPress={editor.focusEditor}
      />
      <PlaceholderDialog draft={draft} {...placeholderDialogProps} />
    </Screen>
  );
}

const Body = styled(Stack)`
  padding: ${getSpacing('lg')};
`;

const BlankArea = styled.Pressable`
  flex-grow: 1;
`;
