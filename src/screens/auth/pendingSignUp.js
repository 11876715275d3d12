// The system can close the app while the user is fetching the code from another app.
import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectPendingSignUp,
  updatePreferences,
} from '../../store/preferencesSlice';

/** Stores the sign-up until the user goes back, or the returned function is called. */
export function useSavePendingSignUp(signupId, email) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const clearPendingSignUp = useCallback(
    () => dispatch(updatePreferences({pendingSignUp: null})),
    [dispatch],
  );

  useEffect(() => {
    dispatch(updatePreferences({pendingSignUp: {signupId, email}}));
    return navigation.addListener('beforeRemove', clearPendingSignUp);
  }, [dispatch, navigation, signupId, email, clearPendingSignUp]);

  return clearPendingSignUp;
}

/** Reopens the code screen of a stored sign-up, unless a deep link has opened another screen. */
export function useResumeSignUp() {
  const navigation = useNavigation();
  const pendingSignUp = useSelector(selectPendingSignUp);
  const [initialSignUp] = useState(pendingSignUp);

  useEffect(() => {
    if (initialSignUp && navigation.isFocused()) {
      navigation.navigate('VerifySignUp', initialSignUp);
    }
  }, [navigation, initialSignUp]);
}
