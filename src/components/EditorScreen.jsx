import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showErrorToast} from '../utils/toast';
import DeleteButton from './DeleteButton';
import Button from './ui/Button';
import FormError from './ui/FormError';
import Header from './ui/Header';
import Screen from './ui/Screen';
import UnsavedChangesGuard from './UnsavedChangesGuard';

/**
 * A screen that edits one record with a `useForm` form and has Save in its header.
 * `deletion` is DeleteButton's `{textKey, onDelete}`, for a record that already exists.
 */
export default function EditorScreen({
  form,
  title,
  deletion,
  layout,
  footer,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    if (form.formError) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [form.formError]);

  // The field that blocks a save can be scrolled out of view.
  const reportFieldError = useEffectEvent(() => {
    const reason = Object.keys(form.values)
      .map(form.getFieldError)
      .find(Boolean);
    if (reason) {
      showErrorToast({message: t('app.notSaved', {reason})});
    }
  });
  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) {
      reportFieldError();
    }
  }, [form.submitCount, form.isSubmitting]);

  async function deleteRecord() {
    await deletion.onDelete();
    setIsDeleted(true);
  }

  const actions = (
    <>
      {deletion && (
        <DeleteButton
          textKey={deletion.textKey}
          onDelete={deleteRecord}
          onDeleted={() => navigation.goBack()}
        />
      )}
      <Button
        needsConnection
        isCompact
        variant="accent"
        label={t('common.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen
      layout={layout}
      scrollRef={scrollRef}
      header={<Header title={title} actions={actions} />}
      footer={footer}
      overlay={
        <UnsavedChangesGuard
          hasChanges={form.dirty && !form.isSubmitting && !isDeleted}
        />
      }>
      <FormError message={form.formError} />
      {children}
    </Screen>
  );
}
