import {useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import * as teamService from '../services/teamService';
import {useServiceMutation} from './useServiceMutation';

export function useMailboxes() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['team'],
    queryFn: () => teamService.fetchMailboxes(client),
  });
}

export const useCreateMailbox = () =>
  useServiceMutation(teamService.createMailbox, ['team', 'profile']);

export const useChangeRole = () =>
  useServiceMutation(teamService.changeRole, ['team', 'profile']);

export const useResetTeammatePassword = () =>
  useServiceMutation(teamService.resetTeammatePassword, ['team']);

export const useRemoveTeammate = () =>
  useServiceMutation(teamService.removeTeammate, ['team', 'profile']);
