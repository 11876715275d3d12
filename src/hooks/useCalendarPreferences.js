import {useDispatch, useSelector} from 'react-redux';
import {
  selectCalendarView,
  selectHiddenCalendarIds,
  updatePreferences,
} from '../store/preferencesSlice';

export function useCalendarPreferences() {
  const dispatch = useDispatch();
  const view = useSelector(selectCalendarView);
  const hiddenCalendarIds = useSelector(selectHiddenCalendarIds);
  return {
    view,
    hiddenCalendarIds,
    setView: calendarView => dispatch(updatePreferences({calendarView})),
    setCalendarVisible(calendarId, isVisible) {
      const otherIds = hiddenCalendarIds.filter(id => id !== calendarId);
      dispatch(
        updatePreferences({
          hiddenCalendarIds: isVisible ? otherIds : [...otherIds, calendarId],
        }),
      );
    },
  };
}
