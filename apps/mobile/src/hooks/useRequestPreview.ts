import type { RequestPreview } from '@rural-cargo/shared/wire';
import { queries, type Journey } from '../offline/cache/queries';
import { useRead, type Read } from './useRead';

export function useRequestPreview(journey: Journey | null): Read<RequestPreview> {
  return useRead(journey && queries.preview(journey));
}
