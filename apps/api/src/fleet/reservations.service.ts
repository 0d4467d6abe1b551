import type { Context, Tx } from '../platform/context';
import type { Hours } from '../platform/sql';
import {
  deleteReservation,
  insertReservation,
  selectReserved,
  type Pairing,
} from './reservations.sql';

export type { Pairing };

export function reserve(tx: Tx, bookingId: string, pairing: Pairing, hours: Hours): Promise<void> {
  return insertReservation(tx.db, bookingId, pairing, hours);
}

export function freeReservation(tx: Tx, bookingId: string): Promise<void> {
  return deleteReservation(tx.db, bookingId);
}

/** The fixed hires that hold any of these vehicles or drivers in those hours. */
export function reservedAmong(ctx: Context, among: Pairing[], hours: Hours): Promise<Pairing[]> {
  return selectReserved(ctx.db, among, hours);
}
