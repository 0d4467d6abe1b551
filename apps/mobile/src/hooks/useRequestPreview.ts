import type { Booking, RequestPreview } from '@rural-cargo/shared/wire';
import { useEffect, useEffectEvent, useRef } from 'react';
import { queries, type Hire } from '../offline/cache/queries';
import { useRead, type Read } from './useRead';

/** No event says that a vehicle was taken, so it is counted afresh each time that it is shown. */
export function useRequestPreview(hire: Hire | null): Read<RequestPreview> {
  return useRead(hire && queries.preview(hire), { staleTime: 0 });
}

function hireOf({ id, pickup, drop, pickupAt, weightKg }: Booking): Hire {
  return { pickup, drop, pickupAt, weightKg, bookingId: id };
}

/** The vehicles that have not answered an open request, counted again with each answer. */
export function useOthersPreview(booking: Booking | null): Read<RequestPreview> {
  const preview = useRequestPreview(booking && hireOf(booking));
  const declined = booking?.request?.declined;
  const counted = useRef(declined);
  const recount = useEffectEvent(preview.refresh);
  useEffect(() => {
    if (counted.current !== undefined && counted.current !== declined) recount();
    counted.current = declined;
  }, [declined]);
  return preview;
}
