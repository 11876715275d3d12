import {useRef} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../hooks/useAccount';
import {useDraftActions} from '../../hooks/useDrafts';
import {useForm} from '../../hooks/useForm';
import {createDraft} from '../../utils/drafts';
import {showErrorToast, showToast} from '../../utils/toast';
import {NO_TYPED_RECIPIENTS, composeSchema, getDraft} from './composeSchema';
import {useAutosave} from './useAutosave';

/** The form behind Compose: it saves `initialDraft` as it changes, then sends or discards it. */
export function useComposer(initialDraft) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mailbox} = useProfile().data;
  const {sendDraft, discardDraft} = useDraftActions();
  const sendAtRef = useRef(null);

  const form = useForm({
    initialValues: {
      ...initialDraft,
      fromAddress: initialDraft.fromAddress ?? mailbox.address,
      typedRecipients: NO_TYPED_RECIPIENTS,
    },
    schema: composeSchema,
    onSubmit: values =>
      closeAfter(() => sendDraft(createDraft(values), sendAtRef.current)),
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

  return {
    form,
    draft,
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
