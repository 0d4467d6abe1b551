import type { Booking, BookingChange, Notification } from '@rural-cargo/shared/wire';
import QuickLRU from 'quick-lru';
import { bookingService } from '../../services/booking.service';
import { ApiError } from '../../services/api-error';
import { request } from '../../services/client';
import type { ApiSocket } from '../../services/socket.service';
import { announce } from '../announcements';
import { withOffer, withPosition, withStage } from './booking-changes';
import type { RecordCache } from './record-cache';
import { FLEET, STALE_AFTER } from './topics';

/** Long enough for a burst of events, and for the reply to our own write, to arrive first. */
const FETCH_DELAY_MS = 300;
/** A message that follows an event this closely tells of the same change. */
const JUST_HEARD = { maxAge: 3000, maxSize: 50 };

/** Shows what an event says at once, then fetches the booking for what the event leaves out. */
export class LiveEvents {
  /** The highest version announced for each booking that is yet to be fetched. */
  private readonly announced = new Map<string, number>();
  private readonly justHeard = new QuickLRU<string, true>(JUST_HEARD);
  private timer: ReturnType<typeof setTimeout> | null = null;
  private closed = false;

  constructor(
    private readonly cache: RecordCache,
    /** Whether a write to this booking is under way, whose reply will bring the whole of it. */
    private readonly isBeingWritten: (bookingId: string) => boolean,
  ) {}

  listen(socket: ApiSocket): void {
    const { cache } = this;
    socket.on('stage:update', ({ version, ...event }) =>
      this.changed({ bookingId: event.bookingId, version }, (booking) => withStage(booking, event)),
    );
    socket.on('offer:new', (event) =>
      this.changed(event, (booking) => withOffer(booking, event.offer)),
    );
    socket.on('offer:update', (event) =>
      this.changed(event, (booking) => {
        const offer = booking.offers.find(({ id }) => id === event.offerId);
        return offer ? withOffer(booking, { ...offer, status: event.status }) : booking;
      }),
    );
    socket.on('booking:update', (event) => this.changed(event));
    socket.on('request:new', ({ bookingId }) => {
      this.justHeard.set(bookingId, true);
      cache.refresh(['requests']);
    });
    socket.on('driver:position', ({ bookingId, ...position }) =>
      cache.patch<Booking>(['booking', bookingId], (booking) => withPosition(booking, position)),
    );
    socket.on('notification:new', (notification) => this.messageArrived(notification));
    socket.on('fleet:update', () => cache.refresh(...FLEET));
  }

  /** Pushed or polled. It may come with no event, as one from an operator's command does. */
  messageArrived(notification: Notification): void {
    const { bookingId, topic } = notification;
    this.cache.notified(notification);
    if (topic) this.cache.refresh(...STALE_AFTER[topic]);
    if (bookingId && !this.justHeard.has(bookingId)) {
      // A message does not say which version it tells of.
      this.announced.set(bookingId, Infinity);
      this.fetchSoon();
    }
    announce({ notification });
  }

  close(): void {
    this.closed = true;
    if (this.timer) clearTimeout(this.timer);
  }

  private changed(
    { bookingId, version }: BookingChange,
    show?: (booking: Booking) => Booking,
  ): void {
    this.justHeard.set(bookingId, true);
    const cached = this.cache.booking(bookingId);
    if (cached && cached.version >= version) return;
    if (show && !this.isBeingWritten(bookingId)) {
      // Half a version: above every older reply, and below the whole booking that is to come.
      this.cache.patch<Booking>(['booking', bookingId], (booking) => ({
        ...show(booking),
        version: version - 0.5,
      }));
    }
    this.announced.set(bookingId, Math.max(version, this.announced.get(bookingId) ?? 0));
    this.fetchSoon();
  }

  private fetchSoon(): void {
    this.timer ??= setTimeout(() => {
      this.timer = null;
      for (const [id, version] of this.announced) {
        if (this.isBeingWritten(id)) continue;
        this.announced.delete(id);
        if ((this.cache.booking(id)?.version ?? 0) < version) void this.fetch(id);
      }
      if (this.announced.size > 0) this.fetchSoon();
    }, FETCH_DELAY_MS);
  }

  private async fetch(id: string): Promise<void> {
    try {
      const booking = await request(bookingService.get(id));
      if (!this.closed) this.cache.bookingChanged(booking);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The booking may have passed to another driver; the lists will say.
      this.cache.refresh(['booking', id], ['bookings'], ['requests'], ['trips'], ['runSheet']);
    }
  }
}
