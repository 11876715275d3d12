import {useQuery} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {useApiClient} from '../context/ApiClientContext';
import * as accountService from '../services/accountService';
import {endSession, selectUserId} from '../store/sessionSlice';
import {useServiceMutation} from './useServiceMutation';

/** `GET /me`. The navigator waits for it, so `data` is defined on every signed-in screen. */
export function useProfile() {
  const client = useApiClient();
  const userId = useSelector(selectUserId);
  return useQuery({
    queryKey: ['profile'],
    queryFn: () => accountService.fetchProfile(client),
    enabled: Boolean(userId),
  });
}

export function useSessions() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['sessions'],
    queryFn: () => accountService.fetchSessions(client),
    staleTime: 0,
  });
}

export const useUpdateProfile = () =>
  useServiceMutation(accountService.updateProfile, ['profile', 'team']);

export const useChangePassword = () =>
  useServiceMutation(accountService.changePassword);

export const useReplaceTemporaryPassword = () =>
  useServiceMutation(accountService.replaceTemporaryPassword, ['profile']);

export const useRequestRecoveryEmailChange = () =>
  useServiceMutation(accountService.requestRecoveryEmailChange);

export const useConfirmRecoveryEmail = () =>
  useServiceMutation(accountService.confirmRecoveryEmail, ['profile']);

export const useRevokeSession = () =>
  useServiceMutation(accountService.revokeSession, ['sessions']);

export const useSendFeatureRequest = () =>
  useServiceMutation(accountService.sendFeatureRequest);

export const useCancelDeletion = () =>
  useServiceMutation(accountService.cancelDeletion, ['profile']);

export function useRequestDeletion() {
  const dispatch = useDispatch();
  return useServiceMutation(async (client, confirmation) => {
    await accountService.requestDeletion(client, confirmation);
    await dispatch(endSession('deleted'));
  });
}
