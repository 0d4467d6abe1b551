import { canCancel, isOpenRequest, nextStage } from '@rural-cargo/shared';
import type { Trip } from '@rural-cargo/shared/wire';
import type { ActionRequest } from '../../../src/offline/actions/inputs';
import { advance, advanceAll, book, cancel } from '../support/requests';
import type { Dice } from './dice';
import type { SimulatedPhone } from './phone';

type Choice = ActionRequest | false | undefined;

function onScreen({ viewer, bookings }: SimulatedPhone) {
  const known = [...bookings.values()];
  return [...known.map((booking) => viewer.booking(booking)), ...viewer.unsent('booking', known)];
}

function choose(dice: Dice, choices: Choice[]) {
  return dice.pick(choices.filter((choice) => !!choice));
}

/** One of the things that the farmer's screen offers, stale as that screen may be. */
export function farmerChoice(phone: SimulatedPhone, dice: Dice, trips: Trip[], pickupAt: string) {
  const shown = onScreen(phone);
  const load = book(dice.between(1, 2000) / 10, dice.pick(trips));
  const { pickup, drop, items } = load.input;
  const open = shown.filter(
    ({ hireType, expectedStatus }) => hireType === 'fixed' && isOpenRequest(expectedStatus),
  );
  const offer = dice.pick(
    open.flatMap(({ offers }) => offers.filter(({ status }) => status === 'pending')),
  );
  const cancellable = dice.pick(shown.filter(({ expectedStatus }) => canCancel(expectedStatus)));
  const delivered = dice.pick(
    shown.filter(({ status, rating }) => status === 'delivered' && !rating),
  );
  return choose(dice, [
    load,
    load,
    open.length < 2 && {
      type: 'requestFixed',
      input: { pickup, drop, items, pickupAt, vehicleType: 'tempo' },
    },
    offer && {
      type: 'acceptOffer',
      input: { bookingId: offer.bookingId, offerId: offer.id, expectedAmount: offer.amount },
    },
    cancellable && cancel(cancellable.id),
    delivered && {
      type: 'rateBooking',
      input: { bookingId: delivered.id, stars: dice.between(1, 5) },
    },
  ]);
}

/** On a trip with room for one such load, each booking fits only once the last is cancelled. */
export function rebooking(phone: SimulatedPhone, dice: Dice, trip: Trip): ActionRequest[] {
  const held = onScreen(phone).filter(
    ({ tripId, expectedStatus }) => tripId === trip.id && canCancel(expectedStatus),
  );
  const load = book(dice.between(trip.capacityKg / 2 + 1, trip.capacityKg), trip);
  return [...held.map(({ id }) => cancel(id)), load];
}

export function driverChoice(phone: SimulatedPhone, dice: Dice) {
  const shown = onScreen(phone);
  const jobs = shown.filter(
    ({ driverId, expectedStatus }) => driverId === phone.person.id && nextStage(expectedStatus),
  );
  const job = dice.pick(jobs);
  const step = job && advance(job.id, nextStage(job.expectedStatus)!);
  const aboard = jobs.filter(
    ({ tripId, expectedStatus }) =>
      tripId && tripId === job?.tripId && expectedStatus === 'picked_up',
  );
  const request = dice.pick(shown.filter(({ status }) => isOpenRequest(status)));
  const offer = request?.pendingOffer ?? request?.offers.find(({ status }) => status === 'pending');
  return choose(dice, [
    step,
    step,
    step,
    aboard.length > 0 &&
      advanceAll(
        aboard.map(({ id }) => id),
        'in_transit',
        job!.tripId!,
      ),
    job?.expectedStatus === 'confirmed' &&
      dice.chance(20) && {
        type: 'releaseBooking',
        input: { bookingId: job.id, reason: 'no_show' },
      },
    request &&
      !offer && {
        type: 'sendOffer',
        input: {
          bookingId: request.id,
          offer: { kind: 'custom', amount: dice.between(900, 3000) },
        },
      },
    request &&
      offer &&
      dice.chance(15) && {
        type: 'withdrawOffer',
        input: { bookingId: request.id, offerId: offer.id },
      },
  ]);
}
