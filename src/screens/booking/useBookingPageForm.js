import {useEffect} from 'react';
import {bookingPageSchema} from '@firmpost/common/schemas/booking';
import {useTranslation} from 'react-i18next';
import {useSaveBookingPage} from '../../hooks/useBooking';
import {useForm} from '../../hooks/useForm';
import {useRequestPushPermission} from '../../hooks/usePush';
import {showToast} from '../../utils/toast';

/** The screen stays open after a save, since sharing the link comes next. */
export function useBookingPageForm(page) {
  const {t} = useTranslation();
  const savePage = useSaveBookingPage();
  const requestPushPermission = useRequestPushPermission();
  const form = useForm({
    initialValues: page,
    schema: bookingPageSchema,
    async onSubmit(values, helpers) {
      helpers.resetForm({values: await savePage.mutateAsync(values)});
      showToast(t('booking.saved'));
      if (values.enabled) {
        requestPushPermission();
      }
    },
  });
  const {dirty, resetForm} = form;

  // The form can open on a cached copy, so it follows the server while it has no edits.
  useEffect(() => {
    if (!dirty) {
      resetForm({values: page});
    }
  }, [dirty, page, resetForm]);

  return form;
}
