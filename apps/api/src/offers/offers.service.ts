import { FIXED_HIRE, toRupees, type OfferKind, type OfferStatus } from '@rural-cargo/shared';
import type { Offer, Page, SentOffersQuery } from '@rural-cargo/shared/wire';
import { loadDirectory, type Directory } from '../fleet/directory.service';
import type { Context, Tx } from '../platform/context';
import { found } from '../platform/errors';
import type { Hours } from '../platform/sql';
import * as offers from './offers.sql';
import type { OfferFilter, OfferOutcome, OfferRow } from './offers.sql';

export type { OfferFilter, OfferOutcome, OfferRow };

export function offerStatus(ctx: Context, offer: OfferRow): OfferStatus {
  return offer.status === 'pending' && ctx.clock.now() >= offer.expiresAt
    ? 'expired'
    : offer.status;
}

export function liveOffers(ctx: Context, rows: OfferRow[]): OfferRow[] {
  return rows.filter((offer) => offerStatus(ctx, offer) === 'pending');
}

export function placesLeft(live: OfferRow[], kind: OfferKind): number {
  return FIXED_HIRE.offersPerKind - live.filter((offer) => offer.kind === kind).length;
}

export function toOffer(ctx: Context, offer: OfferRow, directory: Directory): Offer {
  const { id, bookingId, driverId, vehicleId, kind, note } = offer;
  return {
    id,
    bookingId,
    driverId,
    vehicleId,
    driver: directory.driver(driverId, false),
    vehicle: directory.vehicle(vehicleId),
    kind,
    amount: toRupees(offer.paise),
    note,
    expiresAt: offer.expiresAt.toISOString(),
    status: offerStatus(ctx, offer),
    endReason: offer.endReason ?? undefined,
    createdAt: offer.createdAt.toISOString(),
  };
}

export async function presentOffers(ctx: Context, rows: OfferRow[]): Promise<Offer[]> {
  const directory = await loadDirectory(ctx, rows);
  return rows.map((row) => toOffer(ctx, row, directory));
}

export async function getOffer(ctx: Context, id: string): Promise<OfferRow> {
  return found((await offers.selectOffers(ctx.db, { by: 'id', ids: [id] }, false))[0]);
}

/** Cheapest first. */
export async function offersOn(ctx: Context, bookingIds: string[]): Promise<OfferRow[]> {
  if (bookingIds.length === 0) return [];
  return offers.selectOffers(ctx.db, { by: 'bookingId', ids: bookingIds }, false);
}

/** Not yet closed, though some may have run out. */
export function unclosedOffers(ctx: Context, filter: OfferFilter): Promise<OfferRow[]> {
  return offers.selectOffers(ctx.db, filter, true);
}

export function driversWithOffers(ctx: Context): Promise<string[]> {
  return offers.selectOfferingDrivers(ctx.db);
}

export function offersSentBy(
  ctx: Context,
  userId: string,
  query: SentOffersQuery,
): Promise<Page<OfferRow>> {
  return offers.pageOffers(ctx.db, query.as, userId, query.cursor);
}

export function saveOffer(tx: Tx, offer: OfferRow, hours: Hours): Promise<void> {
  return offers.insertOffer(tx.db, offer, hours);
}

/** The caller holds their bookings' locks. */
export function closeOffers(
  tx: Tx,
  filter: OfferFilter,
  outcome: OfferOutcome,
): Promise<OfferRow[]> {
  return offers.closePending(tx.db, filter, outcome, tx.clock.now());
}

/** An accepted offer ends with its booking. */
export function endAcceptedOffer(tx: Tx, bookingId: string, released: boolean): Promise<void> {
  return offers.updateAccepted(
    tx.db,
    bookingId,
    released
      ? { status: 'withdrawn', endReason: 'booking_released' }
      : { status: 'rejected', endReason: 'booking_cancelled' },
  );
}

/** The accepted offer still binds, and says whether its job has gone to another driver. */
export function recordHandOver(tx: Tx, bookingId: string, driverId: string): Promise<void> {
  return offers.markHandedOver(tx.db, bookingId, driverId);
}

export async function presentOffer(ctx: Context, row: OfferRow): Promise<Offer> {
  return toOffer(ctx, row, await loadDirectory(ctx, [row]));
}
