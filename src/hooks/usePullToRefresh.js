import {useState} from 'react';
import {showErrorToast} from '../utils/toast';

/** Returns a list's `refreshing` and `onRefresh` props. Background refetches show no spinner. */
export function usePullToRefresh(query) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    const {error} = await query.refetch();
    setRefreshing(false);
    if (error) {
      showErrorToast(error);
    }
  }

  return {refreshing, onRefresh};
}
