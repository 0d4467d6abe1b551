import type { ServerInfo } from '@rural-cargo/shared/wire';
import { queries } from '../offline/cache/queries';
import { useRead, type Read } from './useRead';

export function useServerInfo(): Read<ServerInfo> {
  return useRead(queries.info(), { staleTime: Infinity });
}
