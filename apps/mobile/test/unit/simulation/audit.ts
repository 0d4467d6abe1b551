import { FIXED_HIRE, STAGES, toGrams } from '@rural-cargo/shared';
import type { Booking, Trip } from '@rural-cargo/shared/wire';
import assert from 'node:assert/strict';
import type { Person } from '../../../../api/test/support/client';
import type { ActionRequest } from '../../../src/offline/actions/inputs';
import type { SimulatedPhone } from './phone';

async function everyPage(person: Person, path: string, query = {}): Promise<Booking[]> {
  const items = [];
  let cursor;
  do {
    const page = await person.get(path, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

function idEndedBy({ type, input }: ActionRequest) {
  if (type === 'withdrawOffer') return input.offerId;
  return type === 'cancelBooking' ? input.bookingId : undefined;
}

/** It is one half of a pair that the person did and then undid, whose first half was never applied. */
function wasTakenBack({ saved, applied }: SimulatedPhone, id: string) {
  const request = saved.get(id)!;
  const ended = idEndedBy(request);
  if (ended) return saved.has(ended) && !applied.has(ended);
  const record = request.type === 'acceptOffer' ? request.input.bookingId : id;
  return [...saved.values()].some((later) => idEndedBy(later) === record);
}

/** The server's record of each key has to agree with what the phone told its person. */
async function auditKeys(phone: SimulatedPhone, passTime: () => void) {
  const { person, saved, applied, dropped, state } = phone;
  assert.deepEqual(state.actions, [], 'An action never left the queue');
  for (const id of new Set([...saved.keys(), ...applied.keys(), ...dropped])) {
    assert.ok(!(applied.has(id) && dropped.has(id)), `${id} was applied and shown as dropped`);
    assert.ok(applied.has(id) || dropped.has(id) || wasTakenBack(phone, id), `${id} vanished`);
    passTime();
    const onServer = await person.post(`/writes/${id}/discard`);
    assert.equal(onServer.applied, applied.has(id), `Phone and server disagree about ${id}`);
  }
}

const sortedIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();
const wasConfirmed = ({ status }: Booking) => (STAGES as readonly string[]).includes(status);

export async function audit(
  farmers: SimulatedPhone[],
  drivers: SimulatedPhone[],
  trips: Trip[],
  passTime: () => void,
) {
  const phones = [...farmers, ...drivers];
  for (const phone of phones) await auditKeys(phone, passTime);

  const applied = phones.flatMap((phone) => [...phone.applied.values()]);
  const ofType = (...types: string[]) => applied.filter(({ type }) => types.includes(type));
  const bookings = (
    await Promise.all(farmers.map(({ person }) => everyPage(person, '/bookings')))
  ).flat();
  assert.deepEqual(sortedIds(bookings), sortedIds(ofType('bookShared', 'requestFixed')));
  const offers = await Promise.all(drivers.map(({ person }) => everyPage(person, '/offers')));
  assert.deepEqual(sortedIds(offers.flat()), sortedIds(ofType('sendOffer')));

  for (const booking of bookings) {
    const own = applied.filter(
      ({ input }) => 'bookingId' in input && input.bookingId === booking.id,
    );
    const stages = booking.events
      .map(({ stage }) => stage)
      .filter((stage) => stage !== 'cancelled');
    assert.deepEqual(stages, STAGES.slice(0, stages.length), 'Stages are doubled or out of order');
    if (wasConfirmed(booking)) assert.equal(booking.status, stages.at(-1));
    for (const { input } of own) if ('stage' in input) assert.ok(stages.includes(input.stage));
    const ended = own.some(({ type }) => type === 'cancelBooking' || type === 'releaseBooking');
    assert.equal(booking.status === 'cancelled', ended);
    assert.equal(
      booking.invoices.filter(({ kind }) => kind === 'final').length,
      Number(booking.status === 'delivered'),
    );

    const withStatus = (wanted: string) =>
      booking.offers.filter(({ status }) => status === wanted).length;
    assert.ok(withStatus('accepted') <= 1);
    assert.ok(withStatus('pending') <= (wasConfirmed(booking) ? 0 : FIXED_HIRE.offersPerKind));
  }

  for (const { person } of drivers) {
    const carried = bookings.filter(
      (booking) => booking.driverId === person.id && wasConfirmed(booking),
    );
    assert.equal((await person.get('/me/driver')).freeBookingsUsed, carried.length);
    for (const { id } of trips.filter(({ driverId }) => driverId === person.id)) {
      const { bookedKg, capacityKg } = await person.get(`/trips/${id}`);
      const loads = carried.filter(({ tripId }) => tripId === id);
      assert.equal(
        toGrams(bookedKg),
        loads.reduce((grams, { weightKg }) => grams + toGrams(weightKg), 0),
      );
      assert.ok(bookedKg <= capacityKg);
    }
  }
}
