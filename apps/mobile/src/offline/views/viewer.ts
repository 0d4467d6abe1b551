import type { Booking, Trip, User } from '@rural-cargo/shared/wire';
import { declarationOf, isShownAsPending, linksOf } from '../actions';
import { recordName, type EffectContext, type RecordKind } from '../actions/declaration';
import { tappedAt } from '../queue/tap-time';
import type { Action, QueueState } from '../queue/types';
import type { BookingView, Expected, Tracking, TripView } from './types';
import { withNothingExpected } from './unsent-records';

/** Lays the queue over cached records. Nothing that it works out is ever written to the cache. */
export class Viewer {
  constructor(
    private readonly queue: Pick<QueueState, 'actions' | 'refusals'>,
    readonly user: User,
    private readonly clockOffsetMs: number,
  ) {}

  booking(booking: Booking): BookingView {
    return this.view('booking', withNothingExpected(booking));
  }

  trip(trip: Trip): TripView {
    return this.view('trip', { ...trip, expectedStatus: trip.status });
  }

  view<Kind extends RecordKind>(kind: Kind, record: Expected[Kind]): Expected[Kind] & Tracking {
    const name = recordName(kind, 'id' in record ? record.id : undefined);
    const touches = (action: Action): boolean => linksOf(action).touches.includes(name);
    const actions = this.queue.actions.filter(touches);
    let expected = record;
    for (const action of actions) {
      const change = declarationOf(action).expects?.[kind];
      expected = { ...expected, ...change?.(action.input, expected, this.contextOf(action)) };
    }
    return {
      ...expected,
      pending: actions.filter(isShownAsPending),
      refusals: this.queue.refusals.filter(({ action }) => touches(action)),
      unsent: false,
    };
  }

  /** The records that queued actions will create, but for those that the server already shows. */
  unsent<Kind extends RecordKind>(
    kind: Kind,
    known: readonly { id: string }[] = [],
  ): (Expected[Kind] & Tracking)[] {
    return this.queue.actions.flatMap((action) => {
      const create = declarationOf(action).creates?.[kind];
      if (!create || known.some(({ id }) => id === action.id)) return [];
      return { ...this.view(kind, create(action.input, this.contextOf(action))), unsent: true };
    });
  }

  private contextOf(action: Action): EffectContext {
    const at = new Date(tappedAt(action, this.clockOffsetMs)).toISOString();
    return { id: action.id, user: this.user, at };
  }
}
