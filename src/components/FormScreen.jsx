import Button from './ui/Button';
import FormError from './ui/FormError';
import Header from './ui/Header';
import Screen from './ui/Screen';
import Text from './ui/Text';
import UnsavedChangesGuard from './UnsavedChangesGuard';

/**
 * A screen for one `useForm` form, with its error and submit button above the keyboard.
 * `header` replaces the compact one. Unless `isGuarded` is false, leaving it edited asks first.
 */
export default function FormScreen({
  form,
  title,
  header,
  intro,
  submitLabel,
  submitVariant,
  isGuarded = true,
  children,
}) {
  const footer = (
    <>
      <FormError message={form.formError} />
      <Button
        needsConnection
        label={submitLabel}
        variant={submitVariant}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen
      header={header ?? <Header title={title} />}
      isHeaderScrollable={Boolean(header)}
      footer={footer}
      overlay={
        isGuarded && (
          <UnsavedChangesGuard hasChanges={form.dirty && !form.isSubmitting} />
        )
      }>
      {Boolean(intro) && (
        <Text variant="row" color="textSecondary">
          {intro}
        </Text>
      )}
      {children}
    </Screen>
  );
}
