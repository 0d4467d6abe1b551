import { formatRegNo, formatRupees, toKg, toLatinDigits, toRupees } from '@rural-cargo/shared';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { getUser } from '../auth/users.service';
import { invoicesOf } from '../billing/billing.service';
import { bookingStatus } from '../bookings/booking-rules';
import { getBooking, type BookingRow } from '../bookings/bookings.service';
import { closeBooking } from '../bookings/cancellation.service';
import { getVehicle } from '../fleet/vehicles.service';
import { transact, type Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { selectBookingIdByRef, selectTimeline } from './lookups.sql';
import { indiaDateTime, printable } from './output';
import { describePerson } from './people';
import { withContext } from './with-context';

function refArgument(): Argument {
  return new Argument('<ref>', 'the number in its SMS and on its bill').argParser((typed) => {
    const digits = /^#?(\d{1,9})$/.exec(toLatinDigits(typed).trim())?.[1];
    if (!digits) throw new InvalidArgumentError("Give the booking's number, such as 100042.");
    return Number(digits);
  });
}

async function bookingWithRef(ctx: Context, ref: number): Promise<BookingRow> {
  const id = await selectBookingIdByRef(ctx.db, ref);
  if (!id) throw new OperatorError(`There is no booking ${ref}.`);
  return getBooking(ctx, id);
}

async function show(ctx: Context, ref: number): Promise<void> {
  const booking = await bookingWithRef(ctx, ref);
  const { id, vehicleId, cancellation, farePaise, finalPaise } = booking;
  const person = async (userId: string | null): Promise<string | null> =>
    userId && describePerson(await getUser(ctx, userId));
  const invoices = (await invoicesOf(ctx, [id])).get(id) ?? [];
  const timeline = await selectTimeline(ctx.db, id);
  const facts: [name: string, value: string | null][] = [
    ['Booking', `${ref}, ${booking.hireType} hire, ${bookingStatus(ctx, booking)}`],
    ['Ended by', cancellation && [cancellation.by, cancellation.reason ?? []].flat().join(', ')],
    ['Customer', await person(booking.customerId)],
    ['Driver', await person(booking.driverId)],
    ['Owner', await person(booking.ownerId)],
    ['Vehicle', vehicleId && formatRegNo((await getVehicle(ctx, vehicleId)).regNo)],
    ['Pickup', `${booking.pickup.label}, ${indiaDateTime(booking.pickupAt)}`],
    ['Drop', booking.dropOff.label],
    [
      'Load',
      `${toKg(booking.weightGrams)} kg: ${booking.items.map(({ name }) => name).join(', ')}`,
    ],
    ['Note', booking.note],
    ['Amount', formatRupees(toRupees(finalPaise ?? farePaise))],
    ['Invoices', invoices.map(({ number }) => number).join(', ')],
    ...timeline.map(({ stage, at }): [string, string] => [stage, indiaDateTime(at)]),
  ];
  for (const [name, value] of facts) if (value) console.log(name.padEnd(12) + printable(value));
}

async function close(ctx: Context, ref: number): Promise<void> {
  const { id } = await bookingWithRef(ctx, ref);
  await transact(ctx, (tx) => closeBooking(tx, id));
  console.log(`Booking ${ref} is cancelled.`);
}

export const bookingCommand = new Command('booking').description('Look up or close a booking');

bookingCommand
  .command('show')
  .description('Show its people, load, stages and invoices')
  .addArgument(refArgument())
  .action((ref: number) => withContext((ctx) => show(ctx, ref)));

bookingCommand
  .command('close')
  .description('Cancel it at any stage before delivery, and tell its customer and driver')
  .addArgument(refArgument())
  .action((ref: number) => withContext((ctx) => close(ctx, ref)));
