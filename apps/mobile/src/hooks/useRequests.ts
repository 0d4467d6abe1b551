import { isOpenRequest } from '@rural-cargo/shared';
import { useMemo } from 'react';
import { queries } from '../offline/cache/queries';
import type { BookingView } from '../offline/views';
import { usePagedRead, withData, type ListRead } from './useRead';
import { useUserData } from './useUserData';
import { useBookingViews } from './useViewer';

function isAnswered({ offers, pendingOffer, declining }: BookingView): boolean {
  return declining || pendingOffer !== null || offers.some(({ status }) => status === 'pending');
}

/** A driver's open requests, direct ones first. */
export function useRequests(): ListRead<BookingView> & { unanswered: number } {
  const read = usePagedRead(queries.requests(useUserData().cache));
  const known = useBookingViews(read.data);
  const open = useMemo(
    () =>
      known.filter(({ status, request }) => isOpenRequest(status) && !request?.forDriver?.declined),
    [known],
  );
  // The phone's own count includes pending answers, but needs the whole list.
  const unanswered = read.hasMore
    ? (read.first?.unanswered ?? 0)
    : open.filter((request) => !isAnswered(request)).length;
  return { ...withData(read, read.data && open), unanswered };
}
