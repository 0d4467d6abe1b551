import type { SentOffer } from '@rural-cargo/shared/wire';
import { queries } from '../offline/cache/queries';
import { usePagedRead, type ListRead } from './useRead';

export function useSentOffers(as: 'owner' | 'driver'): ListRead<SentOffer> {
  return usePagedRead(queries.sentOffers(as));
}
