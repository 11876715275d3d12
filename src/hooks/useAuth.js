import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {useApiClient} from '../context/ApiClientContext';
import {usePlatform} from '../context/PlatformContext';
import * as authService from '../services/authService';
import {endSession, startSession} from '../store/sessionSlice';
import {useServiceMutation} from './useServiceMutation';

/** Signs in with the session that `createSession(client, credentials)` returns, or asks for the second factor. */
function useSessionMutation(createSession) {
  const {device} = usePlatform();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useServiceMutation(async (client, credentials) => {
    const deviceName = device.getName();
    const {totpToken, ...session} = await createSession(client, {
      ...credentials,
      deviceName,
    });
    if (totpToken) {
      navigation.navigate('TotpSignIn', {totpToken});
    } else {
      await dispatch(startSession(session));
    }
  });
}

export const useSignUp = () => useServiceMutation(authService.signUp);

export const useResendSignUpCode = () =>
  useServiceMutation(authService.resendSignUpCode);

export const useVerifySignUp = () =>
  useSessionMutation(authService.verifySignUp);

export const useSignInWithPassword = () =>
  useSessionMutation(authService.signInWithPassword);

export const useRequestMagicLink = () =>
  useServiceMutation(authService.requestMagicLink);

export const useSignInWithCode = () =>
  useSessionMutation(authService.signInWithCode);

export const useSignInWithTotp = () =>
  useSessionMutation(authService.signInWithTotp);

export const useRequestPasswordReset = () =>
  useServiceMutation(authService.requestPasswordReset);

export const useConfirmPasswordReset = () =>
  useSessionMutation(authService.confirmPasswordReset);

export function useSignOut() {
  const client = useApiClient();
  const dispatch = useDispatch();

  return function signOut() {
    // Signing out must work offline. The device discards its tokens either way.
    authService.revokeCurrentSession(client).catch(() => {});
    return dispatch(endSession('signedOut'));
  };
}
