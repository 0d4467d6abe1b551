import { isLive } from '@rural-cargo/shared';
import { useEffect } from 'react';
import { queries } from '../offline/cache/queries';
import type { BookingView } from '../offline/views';
import { watchBooking } from '../services/socket.service';
import { useNeverMade } from './useNeverMade';
import { useOnScreen } from './useOnScreen';
import { useRead, withData, type Read } from './useRead';
import { useUnsent } from './useUnsent';
import { useUserData } from './useUserData';
import { useBookingViews } from './useViewer';

export function useBooking(id: string | null): Read<BookingView> {
  const { cache } = useUserData();
  const unsent = useUnsent('booking', id);
  const [known] = useBookingViews(id ? [id] : []);
  const neverMade = useNeverMade(id);
  const read = useRead(id && !unsent && !neverMade ? queries.booking(cache, id) : null);

  const watched = useOnScreen() && known && isLive(known.status) ? id : null;
  useEffect(() => (watched ? watchBooking(watched) : undefined), [watched]);

  return withData(read, unsent ? (known ?? unsent) : read.data && known);
}
