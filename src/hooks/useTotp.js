import * as totpService from '../services/totpService';
import {useServiceMutation} from './useServiceMutation';

export const useStartTotpSetup = () =>
  useServiceMutation(totpService.startTotpSetup);

export const useEnableTotp = () =>
  useServiceMutation(totpService.enableTotp, ['profile']);

export const useReplaceRecoveryCodes = () =>
  useServiceMutation(totpService.replaceRecoveryCodes, ['profile']);

export const useDisableTotp = () =>
  useServiceMutation(totpService.disableTotp, ['profile']);
