import {getIn, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';

/**
 * Formik with a schema from `common`. `onSubmit` receives the normalized values. When it rejects
 * with an ApiError, each of its `fieldErrors` stays beside its field until that value changes,
 * and any other failure is `formError`.
 */
export function useForm({initialValues, schema, onSubmit}) {
  const {t} = useTranslation();

  async function handleSubmit(values, helpers) {
    helpers.setStatus(undefined);
    try {
      await onSubmit(schema.cast(values, {assert: false}), helpers);
    } catch (submitError) {
      helpers.setStatus({error: submitError, rejectedValues: values});
    }
  }

  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: handleSubmit,
  });
  const {error, rejectedValues} = formik.status ?? {};
  const serverErrors = error?.fieldErrors ?? {};
  const hasFieldError = Object.keys(serverErrors).some(
    name => name in formik.values,
  );

  function getFieldError(name) {
    // An array field has one entry for each item, undefined for the valid ones.
    const messageKey = [getIn(formik.errors, name)].flat().find(Boolean);
    if (messageKey && (getIn(formik.touched, name) || formik.submitCount > 0)) {
      return t(messageKey);
    }
    const isUnchanged =
      getIn(rejectedValues, name) === getIn(formik.values, name);
    return isUnchanged ? serverErrors[name] : undefined;
  }

  function getTextFieldProps(name) {
    const value = getIn(formik.values, name);
    return {
      value,
      error: getFieldError(name),
      onChangeText: text => formik.setFieldValue(name, text),
      // An empty field is reported on submit, so that passing through it raises no error.
      onBlur: () => formik.setFieldTouched(name, value !== ''),
    };
  }

  return {
    ...formik,
    formError: hasFieldError ? undefined : error?.message,
    getFieldError,
    getTextFieldProps,
  };
}
