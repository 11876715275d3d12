import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE_MS} from '@firmpost/common/units';

/** The current time, updated every minute and when the app returns to the foreground. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const interval = setInterval(updateNow, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return now;
}
