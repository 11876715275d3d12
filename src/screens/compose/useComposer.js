import {useRef} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../hooks/useAccount';
import {useAliasAddresses} from '../../hooks/useAliases';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useDraftActions} from '../../hooks/useDrafts';
import {useForm} from '../../hooks/useForm';
import {useSignatures} from '../../hooks/useSignatures';
import {findPlaceholders} from '../../utils/placeholders';
import {showErrorToast, showToast} from '../../utils/toast';
import {
  NO_TYPED_RECIPIENTS,
  createComposeSchema,
  getDraft,
} from './composeSchema';
import {useAutosave} from './useAutosave';

/** The form behind Compose: it saves `initialDraft` as it changes, then sends or discards it. */
export function useComposer(initialDraft) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mailbox, fromAddresses} = useProfile().data;
  const aliasAddresses = useAliasAddresses();
  const {sendDraft, discardDraft} = useDraftActions();
  const signatures = useSignatures().data ?? [];
  const placeholderDialog = useDisclosure();
  const sendAtRef = useRef(null);

  const defaultSignatureId =
    signatures.find(({isDefault}) => isDefault)?.id ?? null;
  const {signatureId = defaultSignatureId} = initialDraft;

  const form = useForm({
    initialValues: {
      ...initialDraft,
      fromAddress: initialDraft.fromAddress ?? mailbox.address,
      signatureId,
      typedRecipients: NO_TYPED_RECIPIENTS,
    },
    schema: createComposeSchema(fromAddresses, aliasAddresses),
    onSubmit: values =>
      findPlaceholders(values).length > 0
        ? placeholderDialog.open()
        : queueMessage(),
  });
  const draft = getDraft(form.values);
  const setIsAutosavePaused = useAutosave(draft);

  async function closeAfter(storeCommand) {
    setIsAutosavePaused(true);
    try {
      await storeCommand();
      navigation.goBack();
    } catch (error) {
      setIsAutosavePaused(false);
      throw error;
    }
  }

  function queueMessage() {
    return closeAfter(() => sendDraft(draft, sendAtRef.current));
  }

  return {
    form,
    draft,
    signature: signatures.find(({id}) => id === draft.signatureId),
    placeholderDialogProps: {
      ...placeholderDialog.modalProps,
      onDone: () => queueMessage().catch(showErrorToast),
    },
    /** Sends after the undo window, or at the Date `sendAt`. */
    sendMessage(sendAt) {
      sendAtRef.current = sendAt?.toISOString() ?? null;
      form.submitForm();
    },
    discardMessage() {
      closeAfter(() => discardDraft(draft)).then(
        () => showToast(t('compose.draftDiscarded')),
        showErrorToast,
      );
    },
  };
}
