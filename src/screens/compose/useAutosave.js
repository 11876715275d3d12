import {useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDraftActions} from '../../hooks/useDrafts';
import {isDraftEmpty} from '../../utils/drafts';
import {showErrorToast, showToast} from '../../utils/toast';

const AUTOSAVE_INTERVAL_MS = 1000;

/**
 * Saves changes to `draft` every second, when the app leaves the foreground, and on unmount.
 * Returns `setIsPaused`, for when the draft is being sent or discarded.
 */
export function useAutosave(draft) {
  const {t} = useTranslation();
  const {saveDraft, discardDraft} = useDraftActions();
  const [initialJson] = useState(() => JSON.stringify(draft));
  const stateRef = useRef({draft, savedJson: initialJson, isPaused: false});

  useEffect(() => {
    stateRef.current.draft = draft;
  });

  useEffect(() => {
    const state = stateRef.current;

    async function saveChanges() {
      const json = JSON.stringify(state.draft);
      if (state.isPaused || json === state.savedJson) {
        return;
      }
      state.savedJson = json;
      const storeDraft = isDraftEmpty(state.draft) ? discardDraft : saveDraft;
      await storeDraft(state.draft).catch(error => {
        state.savedJson = initialJson;
        showErrorToast(error);
      });
    }

    function confirmSave() {
      if (
        !state.isPaused &&
        state.savedJson !== initialJson &&
        !isDraftEmpty(state.draft)
      ) {
        showToast(t('compose.draftSaved'));
      }
    }

    const interval = setInterval(saveChanges, AUTOSAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', saveChanges);
    return () => {
      clearInterval(interval);
      subscription.remove();
      saveChanges().then(confirmSave);
    };
  }, [saveDraft, discardDraft, initialJson, t]);

  return isPaused => {
    stateRef.current.isPaused = isPaused;
  };
}
