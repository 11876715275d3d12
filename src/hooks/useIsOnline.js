import {useSelector} from 'react-redux';
import {selectIsOnline} from '../store/connectivitySlice';

/** False while the device has no network or the server cannot be reached. */
export function useIsOnline() {
  return useSelector(selectIsOnline);
}
