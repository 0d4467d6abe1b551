import type { DiscardResult, Done, ServerInfo } from '@rural-cargo/shared/wire';
import { get, post } from './api-call';

export const serverService = {
  health: () => get<Done>('/health'),
  info: () => get<ServerInfo>('/info'),
  discardWrite: (key: string) => post<DiscardResult>(`/writes/${key}/discard`),
};
