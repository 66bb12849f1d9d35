import type { CodeRequest, VerifyRequest } from '@nowlane/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestSignInCode, verifySignInCode } from '../../api/auth';
import { createHttpClient } from '../../api/httpClient';
import { getDeviceTimeZone } from '../../services/deviceTimeZone';
import { useServices } from '../../services/services';
import { useAccountManager } from '../../store/hooks';

export function useRequestCode(): UseMutationResult<unknown, Error, CodeRequest> {
  const { apiUrl } = useServices();
  return useMutation({
    mutationFn: (request) => requestSignInCode(createHttpClient(apiUrl), request),
  });
}

export function useVerifyCode(): UseMutationResult<
  unknown,
  Error,
  Omit<VerifyRequest, 'timezone'>
> {
  const { apiUrl } = useServices();
  const accountManager = useAccountManager();
  return useMutation({
    async mutationFn(request) {
      const response = await verifySignInCode(createHttpClient(apiUrl), {
        ...request,
        timezone: getDeviceTimeZone(),
      });
      await accountManager.signIn(response);
    },
  });
}
