import { MINUTE_MS } from '@rural-cargo/shared';
import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../../services/api-error';

const SERVER_ERROR_RETRIES = 2;

function isServerError(error: Error): boolean {
  return error instanceof ApiError && ['internal', 'unavailable'].includes(error.code);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The library would go by the browser's word on being online; we go by real requests.
        networkMode: 'always',
        staleTime: MINUTE_MS,
        gcTime: Infinity,
        retry: (failures, error) => failures < SERVER_ERROR_RETRIES && isServerError(error),
      },
    },
  });
}
