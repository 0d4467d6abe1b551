import type { ReactElement, ReactNode } from 'react';
import type { Read } from '../../hooks/useRead';
import type { BookingView } from '../../offline/views';
import { useWasRefused } from '../fleet/useWasRefused';
import { PendingNotice } from '../offline/PendingNotice';
import { QueryState } from '../ui';

interface Props {
  id: string;
  query: Read<BookingView>;
  children: (booking: BookingView) => ReactNode;
}

/** A booking that was refused never came to be, so its refusal stands alone, with no "not found". */
export function BookingState({ id, query, children }: Props): ReactElement {
  const neverMade = useWasRefused(id);
  return (
    <>
      <PendingNotice kind="booking" id={id} />
      {!neverMade && <QueryState query={query}>{children}</QueryState>}
    </>
  );
}
