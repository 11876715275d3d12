import {outOfOfficeSchema} from '@firmpost/common/schemas/outOfOffice';
import {useNavigation} from '@react-navigation/native';
import {addDays} from 'date-fns/addDays';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useEventFormat} from '../../hooks/useEventFormat';
import {useForm} from '../../hooks/useForm';
import {useSaveOutOfOffice} from '../../hooks/useOutOfOffice';
import {formatIsoDate} from '../../utils/events';
import {showToast} from '../../utils/toast';

export function useOutOfOfficeForm(period) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timeZone} = usePlatform().device.getLocale();
  const {formatFullDay} = useEventFormat();
  const savePeriod = useSaveOutOfOffice();
  const formatDay = day => formatFullDay(parseISO(day));
  const {
    firstDay = formatIsoDate(new Date()),
    lastDay = formatIsoDate(addDays(new Date(), 6)),
    message = t('outOfOffice.defaultMessage', {day: formatDay(lastDay)}),
  } = period;

  const form = useForm({
    initialValues: {firstDay, lastDay, message},
    schema: outOfOfficeSchema,
    async onSubmit(values) {
      await savePeriod.mutateAsync({...values, timeZone});
      showToast(t('outOfOffice.saved'));
      navigation.goBack();
    },
  });

  /** Keeps the last day from preceding the first, and keeps its mention in the reply up to date. */
  function changeDay(name, date) {
    const values = {...form.values, [name]: formatIsoDate(date)};
    const laterDay = [values.firstDay, values.lastDay].sort()[1];
    form.setValues({
      ...values,
      lastDay: laterDay,
      message: values.message.replace(
        formatDay(form.values.lastDay),
        formatDay(laterDay),
      ),
    });
  }

  return {form, changeDay};
}
