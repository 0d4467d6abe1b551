import type { ReactElement, ReactNode } from 'react';
import { useNeverMade } from '../../hooks/useNeverMade';
import type { Read } from '../../hooks/useRead';
import type { BookingView } from '../../offline/views';
import { PendingNotice } from '../offline/PendingNotice';
import { QueryState } from '../ui';

interface Props {
  id: string;
  query: Read<BookingView>;
  children: (booking: BookingView) => ReactNode;
}

/** Of a booking that never came to be there is only its notice, and no "not found". */
export function BookingState({ id, query, children }: Props): ReactElement {
  const neverMade = useNeverMade(id);
  return (
    <>
      <PendingNotice kind="booking" id={id} />
      {!neverMade && <QueryState query={query}>{children}</QueryState>}
    </>
  );
}
