import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../context/PlatformContext';
import {createDateFormat} from '../utils/dateFormat';

export function useDateFormat() {
  const {t} = useTranslation();
  const {device} = usePlatform();
  return useMemo(() => createDateFormat(device.getLocale(), t), [device, t]);
}
