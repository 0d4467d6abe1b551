import type { OfferEndReason, OfferKind, OfferStatus } from '@rural-cargo/shared';
import type { Page } from '@rural-cargo/shared/wire';
import { sql, type RawBuilder, type UpdateObject } from 'kysely';
import type { Pairing } from '../fleet/reservations.service';
import type { Db, Tables } from '../platform/database';
import { refuseBreach } from '../platform/errors';
import { pageBy } from '../platform/paging';
import { anyOf, rangeOf, type Hours } from '../platform/sql';

export interface OfferRow extends Pairing {
  id: string;
  bookingId: string;
  ownerId: string;
  kind: OfferKind;
  paise: number;
  note: string;
  /** May still say `pending` after `expiresAt`; read it through `offerStatus`. */
  status: OfferStatus;
  expiresAt: Date;
  endReason: OfferEndReason | null;
  createdAt: Date;
}

declare module '../platform/database' {
  interface Tables {
    offers: OfferRow & { hours: string };
  }
}

export type OfferFilter =
  | { by: 'id' | 'bookingId' | 'driverId' | 'vehicleId'; ids: string[] }
  | { driverOrOwner: string }
  | { crew: Pairing; during?: Hours }
  | { expiredBy: Date };

function matches(filter: OfferFilter): RawBuilder<boolean> {
  if ('by' in filter) return sql`${sql.ref(filter.by)} = ${anyOf(filter.ids)}`;
  if ('expiredBy' in filter) return sql`expires_at <= ${filter.expiredBy}`;
  if ('driverOrOwner' in filter)
    return sql`(driver_id = ${filter.driverOrOwner} or owner_id = ${filter.driverOrOwner})`;
  const { crew, during } = filter;
  const ofCrew = sql<boolean>`(vehicle_id = ${crew.vehicleId} or driver_id = ${crew.driverId})`;
  return during ? sql`${ofCrew} and hours && ${rangeOf(during)}` : ofCrew;
}

const PENDING = sql<boolean>`status = 'pending'`;

export async function insertOffer(db: Db, offer: OfferRow, hours: Hours): Promise<void> {
  await db
    .insertInto('offers')
    .values({ ...offer, hours: rangeOf(hours) })
    .execute()
    .catch(refuseBreach({ offers_pkey: 'id_taken' }));
}

export function selectOffers(
  db: Db,
  filter: OfferFilter,
  pendingOnly: boolean,
): Promise<OfferRow[]> {
  return db
    .selectFrom('offers')
    .selectAll()
    .where(matches(filter))
    .$if(pendingOnly, (query) => query.where(PENDING))
    .orderBy('paise')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function selectOfferingDrivers(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('offers').select('driverId').distinct().where(PENDING).execute();
  return rows.map(({ driverId }) => driverId);
}

/** What becomes of pending offers: `status`, but for the one that is accepted. */
export interface OfferOutcome {
  status: OfferStatus;
  endReason?: OfferEndReason;
  acceptedId?: string;
}

/** An offer that had already run out is recorded as expired, whatever closes it. */
export function closePending(
  db: Db,
  filter: OfferFilter,
  { status, endReason, acceptedId }: OfferOutcome,
  now: Date,
): Promise<OfferRow[]> {
  return db
    .updateTable('offers')
    .set({
      status: sql`case when id = ${acceptedId ?? null} then 'accepted'
        when expires_at <= ${now} then 'expired' else ${status} end`,
      endReason: sql`case when id = ${acceptedId ?? null} or expires_at <= ${now} then null
        else ${endReason ?? null}::text end`,
    })
    .where(matches(filter))
    .where(PENDING)
    .returningAll()
    .execute();
}

export async function updateAccepted(
  db: Db,
  bookingId: string,
  change: UpdateObject<Tables, 'offers'>,
): Promise<void> {
  await db
    .updateTable('offers')
    .set(change)
    .where('bookingId', '=', bookingId)
    .where(sql<boolean>`status = 'accepted'`)
    .execute();
}

export function markHandedOver(db: Db, bookingId: string, driverId: string): Promise<void> {
  const endReason = sql<OfferEndReason>`case when driver_id <> ${driverId} then 'driver_changed' end`;
  return updateAccepted(db, bookingId, { endReason });
}

export function pageOffers(
  db: Db,
  side: 'driver' | 'owner',
  userId: string,
  cursor: string | undefined,
): Promise<Page<OfferRow>> {
  return pageBy(
    db.selectFrom('offers').selectAll().where(`${side}Id`, '=', userId),
    'createdAt',
    'desc',
    cursor,
  );
}
