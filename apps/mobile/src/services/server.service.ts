import type {
  Changes,
  ChangesQuery,
  DiscardResult,
  Done,
  ServerInfo,
} from '@rural-cargo/shared/wire';
import { get, post, type ApiCall } from './api-call';

export const serverService = {
  health: (): ApiCall<Done> => get('/health'),
  info: (): ApiCall<ServerInfo> => get('/info'),
  changes: (query: ChangesQuery): ApiCall<Changes> => get('/changes', query),
  discardWrite: (key: string): ApiCall<DiscardResult> => post(`/writes/${key}/discard`),
};
