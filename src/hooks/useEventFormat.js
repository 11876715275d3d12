import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createEventFormat} from '../utils/eventFormat';
import {useDateFormat} from './useDateFormat';

/** The formatters of `useDateFormat`, and those for events. */
export function useEventFormat() {
  const {t} = useTranslation();
  const dateFormat = useDateFormat();
  return useMemo(
    () => ({...dateFormat, ...createEventFormat(dateFormat, t)}),
    [dateFormat, t],
  );
}
