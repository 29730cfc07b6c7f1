import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createApi, type Api } from './api/endpoints';
import { createHttpClient } from './api/httpClient';
import { createQueryClient } from './cache/queryClient';
import type { AppServices } from './services';

export interface Runtime extends AppServices {
  api: Api;
  queryClient: QueryClient;
}

export function createRuntime(services: AppServices): Runtime {
  return {
    ...services,
    api: createApi(createHttpClient(services)),
    queryClient: createQueryClient(),
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside a RuntimeContext provider');
  return runtime;
}
