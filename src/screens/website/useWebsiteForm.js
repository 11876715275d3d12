import {useEffect} from 'react';
import {
  publishedWebsiteSchema,
  websiteDraftSchema,
} from '@firmpost/common/schemas/websites';
import {useTranslation} from 'react-i18next';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useForm} from '../../hooks/useForm';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePublishWebsite, useSaveWebsite} from '../../hooks/useWebsite';
import {showToast} from '../../utils/toast';

const SAVE_DELAY_MS = 400;

function getFormValues({
  design,
  businessName,
  tagline,
  about,
  logoId,
  logoUrl,
  contactMailboxId,
}) {
  return {
    design,
    businessName,
    tagline,
    about,
    logoId,
    logoUrl,
    contactMailboxId,
  };
}

const serializeContent = values =>
  JSON.stringify(websiteDraftSchema.cast(values, {stripUnknown: true}));

/** The builder's form. It saves a draft after each pause in typing, and publishes on submit. */
export function useWebsiteForm(website) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {
    mutate: saveDraft,
    error: saveError,
    isIdle: hasNeverSaved,
  } = useSaveWebsite();
  const publishWebsite = usePublishWebsite();
  const form = useForm({
    initialValues: getFormValues(website),
    schema: publishedWebsiteSchema,
    async onSubmit(values) {
      await publishWebsite.mutateAsync(values);
      showToast(t('website.published'));
    },
  });
  const savedJson = JSON.stringify(getFormValues(website));
  const isEdited = form.dirty || !hasNeverSaved;
  const settledValues = useDebouncedValue(
    isEdited ? form.values : null,
    SAVE_DELAY_MS,
  );
  const {resetForm} = form;

  // The form can open on a cached copy, so it follows the server until the user edits it.
  useEffect(() => {
    if (!isEdited) {
      resetForm({values: JSON.parse(savedJson)});
    }
  }, [isEdited, savedJson, resetForm]);

  useEffect(() => {
    if (
      isOnline &&
      settledValues &&
      websiteDraftSchema.isValidSync(settledValues)
    ) {
      saveDraft(settledValues);
    }
  }, [isOnline, settledValues, saveDraft]);

  return {
    form,
    error: form.formError ?? saveError?.message,
    hasUnsavedChanges:
      isEdited && serializeContent(form.values) !== serializeContent(website),
  };
}
