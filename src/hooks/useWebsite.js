import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import * as websiteService from '../services/websiteService';
import {useServiceMutation} from './useServiceMutation';

const WEBSITE_KEY = ['website'];

export function useWebsite() {
  const client = useApiClient();
  return useQuery({
    queryKey: WEBSITE_KEY,
    queryFn: () => websiteService.fetchWebsite(client),
    // Its address and buttons follow the domain, the team and the booking page.
    staleTime: 0,
  });
}

/** The shared scope runs these one at a time, so that a slow save cannot overwrite a later one. */
function useWebsiteMutation(callService) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: {id: 'website'},
    mutationFn: content => callService(client, content),
    onSuccess: website => queryClient.setQueryData(WEBSITE_KEY, website),
  });
}

export const useSaveWebsite = () =>
  useWebsiteMutation(websiteService.saveWebsite);

export const usePublishWebsite = () =>
  useWebsiteMutation(websiteService.publishWebsite);

export const useUnpublishWebsite = () =>
  useWebsiteMutation(websiteService.unpublishWebsite);

export const useUploadLogo = () =>
  useServiceMutation(websiteService.uploadLogo);
