import { HOUR_MS } from '@rural-cargo/shared';
import { describe, expect, it } from 'vitest';
import { connect, outcomeOf } from '../support/client';
import { accept, cancel, newDistrict, offerStatuses, preset, reread } from '../support/district';
import { serverForFile } from '../support/file-server';
import {
  addVehicle,
  advance,
  bookShared,
  daysFromNow,
  journey,
  onions,
  publishTrip,
  quote,
} from '../support/fixtures';

const server = await serverForFile();
server.clock.set('2030-06-03T10:00:00+05:30');

describe('making an offer', () => {
  it('prices a preset on the server, and leaves the confirming to the customer', async () => {
    const { farmer, driver: newDriver, ask } = await newDistrict(server);
    const driver = await newDriver();
    const request = await ask();
    expect(await outcomeOf(preset(driver, request, { expectedAmount: 1399 }))).toBe(
      'price_changed',
    );
    const offer = await preset(driver, request, { amount: 1 });
    expect(offer).toMatchObject({
      amount: 20 * 60 + 0.5 * 400,
      status: 'pending',
      driver: { phone: null },
    });
    expect(await outcomeOf(accept(driver, offer))).toBe('not_found');
    expect((await reread(farmer, request)).status).toBe('quoted');
  });

  it('uses the smallest vehicle that fits unless one is named, and refuses one too small', async () => {
    const { driver: newDriver, ask } = await newDistrict(server);
    const driver = await newDriver();
    const small = await addVehicle(driver, { capacityKg: 300 });
    const snug = await addVehicle(driver, { capacityKg: 400 });
    const request = await ask();
    expect(await outcomeOf(preset(driver, request, { vehicleId: small.id }))).toBe(
      'vehicle_too_small',
    );
    expect((await quote(driver, request)).vehicleId).toBe(snug.id);
    expect(await outcomeOf(quote(driver, await ask({ items: onions(1001) })))).toBe(
      'vehicle_too_small',
    );
  });

  it('allows a driver one live offer, which he may withdraw and no rival sees', async () => {
    const { farmer, driver: newDriver, ask } = await newDistrict(server);
    const [driver, rival] = [await newDriver(), await newDriver()];
    const request = await ask();
    const offer = await quote(driver, request);
    expect(await outcomeOf(preset(driver, request))).toBe('offer_exists');
    expect((await rival.get(`/bookings/${request.id}/offers`)).items).toEqual([]);
    await driver.post(`/offers/${offer.id}/withdraw`);
    expect((await reread(farmer, request)).status).toBe('requested');
    expect(await outcomeOf(accept(farmer, offer))).toBe('offer_closed');
    expect(await outcomeOf(preset(driver, request))).toBe('ok');
    expect((await driver.get('/offers')).items).toHaveLength(2);
  });

  it('caps each kind at five live offers', async () => {
    const { farmer, driver: newDriver, drivers, ask } = await newDistrict(server);
    const [quoting, presetting, late] = [await drivers(5), await drivers(5), await newDriver()];
    const request = await ask();
    const [first] = await Promise.all(quoting.map((driver) => quote(driver, request)));
    server.clock.advance(HOUR_MS);
    await Promise.all(presetting.map((driver) => preset(driver, request)));
    expect((await reread(late, request)).request.placesLeft).toEqual({ custom: 0, preset: 0 });
    for (const [kind, send] of [
      ['custom', quote],
      ['preset', preset],
    ] as const) {
      await expect(send(late, request)).rejects.toMatchObject({
        problem: { code: `offers_full_${kind}`, title: 'Offer limit reached.' },
      });
    }
    await quoting[0]!.post(`/offers/${first.id}/withdraw`);
    expect(await outcomeOf(quote(late, request))).toBe('ok');
    server.clock.advance(HOUR_MS);
    expect((await reread(farmer, request)).request.placesLeft).toEqual({ custom: 4, preset: 0 });
    expect(await outcomeOf(quote(quoting[1]!, request))).toBe('ok');
  });

  it('tells the customer live, and by SMS only of the first', async () => {
    const { farmer, drivers, ask } = await newDistrict(server);
    const nearby = await drivers(2);
    const { socket, events } = await connect(farmer);
    const request = await ask();
    for (const [index, driver] of nearby.entries()) await quote(driver, request, 1500 - index);
    await expect
      .poll(() => events('offer:new'))
      .toMatchObject([{ offer: { amount: 1500 } }, { offer: { amount: 1499 } }]);
    expect((await reread(farmer, request)).offers).toMatchObject([
      { amount: 1499 },
      { amount: 1500 },
    ]);
    await expect
      .poll(() =>
        server.sentSms.filter(
          ({ to, template }) => to === farmer.phone && template === 'first_offer.en',
        ),
      )
      .toHaveLength(1);
    socket.close();
  });
});

describe('accepting an offer', () => {
  it('confirms at its amount, rejects the others, and tells each driver his own outcome', async () => {
    const { farmer, driver, ask } = await newDistrict(server);
    const [winner, loser] = [await driver(), await driver()];
    const request = await ask();
    const [won, lost] = [await quote(winner, request, 1600), await preset(loser, request)];
    const { socket, events } = await connect(loser);
    expect(await outcomeOf(accept(farmer, won, { expectedAmount: 1500 }))).toBe('price_changed');
    expect(await accept(farmer, won, { expectedAmount: 1600 })).toMatchObject({
      status: 'confirmed',
      fareEstimate: 1600,
      driver: { phone: winner.phone },
      offers: [{ status: 'rejected' }, { status: 'accepted' }],
      invoices: [{ kind: 'proforma', total: 1600 }],
    });
    expect((await accept(farmer, won)).invoices).toHaveLength(1);
    expect(await outcomeOf(accept(farmer, lost))).toBe('request_closed');
    expect(await outcomeOf(winner.post(`/offers/${won.id}/withdraw`))).toBe('offer_closed');
    await expect
      .poll(() => events('offer:update'))
      .toMatchObject([{ offerId: lost.id, status: 'rejected' }]);
    socket.close();
  });

  it('works until the last moment of 2 hours, with no job run', async () => {
    const { farmer, driver, ask } = await newDistrict(server);
    const [early, late] = [await driver(), await driver()];
    const request = await ask();
    const lapsed = await quote(early, request, 1000);
    server.clock.advance(1);
    const standing = await quote(late, request);
    server.clock.advance(2 * HOUR_MS - 1);
    expect(await outcomeOf(accept(farmer, lapsed))).toBe('offer_expired');
    await accept(farmer, standing);
    expect(await offerStatuses(farmer, request)).toEqual(['expired', 'accepted']);
  });
});

describe('a confirmed hire', () => {
  const at = (time: string) => ({ pickupAt: daysFromNow(server, 1, time) });

  it('holds vehicle and driver for the road at 30 km/h and 2 hours more', async () => {
    const { farmer, driver: newDriver, ask, hire } = await newDistrict(server);
    const driver = await newDriver();
    const other = await addVehicle(driver);
    const [clashing, after] = [await ask(at('09:59')), await ask(at('10:00'))];
    const [clash] = [await quote(driver, clashing), await quote(driver, after)];
    await hire(driver, at('06:00'));
    expect([await offerStatuses(farmer, clashing), await offerStatuses(farmer, after)]).toEqual([
      ['withdrawn'],
      ['pending'],
    ]);
    expect(await outcomeOf(accept(farmer, clash))).toBe('vehicle_busy');
    for (const { id: vehicleId } of [driver.vehicle, other]) {
      expect(await outcomeOf(preset(driver, clashing, { vehicleId }))).toBe('vehicle_busy');
    }
  });

  it('frees them when it is cancelled or delivered', async () => {
    const { farmer, driver: newDriver, hire } = await newDistrict(server);
    const driver = await newDriver();
    await cancel(farmer, await hire(driver));
    await advance(driver, await hire(driver), 'delivered');
    expect((await hire(driver)).status).toBe('confirmed');
  });

  it("takes the vehicle's empty trip out of the search, and is refused over a booked one", async () => {
    const { farm, market, farmer, driver: newDriver, ask, hire } = await newDistrict(server);
    const driver = await newDriver();
    const trip = await publishTrip(server, driver, { origin: farm, destination: market });
    const found = async () =>
      (
        await farmer.get('/trips/search', {
          ...journey(farm, market),
          date: trip.departAt.slice(0, 10),
        })
      ).items;
    const job = await hire(driver);
    expect(await found()).toEqual([]);
    expect(await outcomeOf(bookShared(farmer, trip))).toBe('vehicle_busy');

    await cancel(farmer, job);
    expect(await found()).toHaveLength(1);
    const [clashing, later] = [await ask(), await ask(at('12:00'))];
    const [offer] = [await quote(driver, clashing), await quote(driver, later)];
    await bookShared(farmer, trip);
    expect(await offerStatuses(farmer, clashing)).toEqual(['withdrawn']);
    expect(await offerStatuses(farmer, later)).toEqual(['pending']);
    expect(await outcomeOf(accept(farmer, offer))).toBe('vehicle_busy');
  });
});
