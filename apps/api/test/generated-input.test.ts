import { indiaDate, MINUTE_MS } from '@rural-cargo/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { audit } from '../src/audit/audit.service';
import { serverForFile } from './support/file-server';
import {
  carrier,
  confirmedLoad,
  daysFromNow,
  LASALGAON,
  NASHIK,
  quote,
  requestFixed,
} from './support/fixtures';
import { inputFor, type JsonSchema } from './support/generated-input';

const CALLS_PER_ENDPOINT = 80;
const server = await serverForFile();

interface Operation {
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const { paths } = await server.anonymous.get('/openapi.json');
const endpoints = Object.entries<Record<string, Operation>>(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    operation,
  })),
);

/** New people and records for each endpoint, since an earlier one may have ended or deleted them. */
async function freshWorld() {
  // Far enough on that the limit on sign-in codes from one address starts again.
  server.clock.advance(5 * MINUTE_MS);
  const { driver, farmer, trip, booking } = await confirmedLoad(server);
  const bidder = await carrier(server, { base: LASALGAON });
  const request = await requestFixed(server, farmer);
  const offer = await quote(bidder, request);
  const offering = { origin: LASALGAON, destination: NASHIK, capacityKg: 500, ratePerKg: 2 };
  const schedule = await driver.post('/schedules', {
    ...offering,
    vehicleId: driver.vehicle.id,
    weekdays: [3],
    departTime: '15:00',
  });
  const records: Record<string, { id: string }[]> = {
    bookings: [booking, request],
    trips: [trip],
    vehicles: [driver.vehicle, bidder.vehicle],
    offers: [offer],
    schedules: [schedule],
    invoices: booking.invoices,
  };
  const idsOf = (kind: string) => (records[kind] ?? [booking]).map(({ id }) => id);
  const byName: [RegExp, unknown[]][] = [
    [/^tripId$/, idsOf('trips')],
    [/^vehicleId$/, idsOf('vehicles')],
    [/^driverId$/, [driver.id]],
    [/^(id|\w+Ids?)$/, [...idsOf('bookings'), ...fc.sample(fc.uuid(), { seed: 1, numRuns: 8 })]],
    [/lat$/i, [LASALGAON.lat, NASHIK.lat]],
    [/lng$/i, [LASALGAON.lng, NASHIK.lng]],
    [/At$|^upTo$/, [daysFromNow(server, 1), daysFromNow(server, 3)]],
    [/^date$/, [indiaDate(server.clock.now())]],
    [/^phone$/, [farmer.phone, bidder.phone]],
    [/^regNo$/, ['MH 12 AB 1234']],
    [/^departTime$/, ['04:00']],
  ];
  const known = (name: string) => byName.find(([pattern]) => pattern.test(name))?.[1] ?? [];
  return { people: [farmer, driver, bidder], idsOf, known };
}

/** Percent-encodes as a careless client would, where encodeURIComponent would throw. */
const encoded = (value: unknown) =>
  String(value).replace(/[^\w.-]/gu, (sign) =>
    /\p{Cs}/u.test(sign) ? '%ED%A0%80' : encodeURIComponent(sign),
  );

test.each(endpoints)(
  'generated input to $method $path gives no 5xx',
  async ({ method, path, operation }) => {
    const { people, idsOf, known } = await freshWorld();
    const inQuery = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
    const querySchema = {
      properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
      required: inQuery.filter(({ required }) => required).map(({ name }) => name),
    };
    const bodySchema = operation.requestBody?.content['application/json']?.schema;
    const calls = fc.record({
      person: fc.constantFrom(...people),
      id: inputFor({ type: 'string' }, 'id', () => idsOf(path.split('/')[1] ?? '')),
      query: inputFor(querySchema, 'query', known),
      body: bodySchema ? inputFor(bodySchema, 'body', known) : fc.constant(undefined),
      key: fc.option(fc.uuid(), { nil: undefined }),
      waited: fc.constantFrom('0', '0', '0', '5000', '1e300', '-1', 'x'),
    });
    const faults = [];
    for (const { person, id, query, body, key, waited } of fc.sample(calls, {
      seed: 2027,
      numRuns: CALLS_PER_ENDPOINT,
    })) {
      const search = Object.entries(query ?? {})
        .slice(0, 20)
        .map(([name, value]) => `${name}=${encoded(value)}`);
      const url = `${path.replace(/{\w+}/, () => encoded(id))}?${search.join('&')}`;
      const reply = await person.raw(method, url, body, { key, headers: { 'waited-ms': waited } });
      await reply.arrayBuffer();
      if (reply.status >= 500) faults.push({ url, body });
    }
    expect(faults).toEqual([]);
  },
);

test('the records still add up', async () => {
  expect(await audit(server.ctx)).toEqual([]);
});

test.each([
  ['broken JSON', '{"name":', 400],
  ['a prototype', '{"__proto__":{"admin":true}}', 400],
  ['too much', JSON.stringify({ name: 'x'.repeat(300_000) }), 413],
])('a body of %s is refused as problem JSON', async (_case, body, status) => {
  const { token } = await server.signIn();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const reply = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body });
  expect(reply.headers.get('content-type')).toContain('application/problem+json');
  expect(await reply.json()).toMatchObject({ status, detail: expect.any(String) });
});
