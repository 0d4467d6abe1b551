import { isLive } from '@rural-cargo/shared';
import { useEffect } from 'react';
import { queries } from '../offline/cache/queries';
import type { BookingView } from '../offline/views';
import { watchBooking } from '../services/socket.service';
import { useConnection } from '../store/connection.store';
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
  // A polled list brings the booking without its position.
  const polling = useConnection(({ socketUp }) => !socketUp);
  const lacksPosition = polling && known && isLive(known.status);
  const read = useRead(
    id && !unsent && !neverMade ? queries.booking(cache, id) : null,
    lacksPosition ? { staleTime: 0 } : {},
  );

  const watched = useOnScreen() && known && isLive(known.status) ? id : null;
  useEffect(() => (watched ? watchBooking(watched) : undefined), [watched]);

  return withData(read, unsent ? (known ?? unsent) : read.data && known);
}
