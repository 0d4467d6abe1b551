import { indiaDate, indiaTime } from '@rural-cargo/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { financialYear, invoiceNumber } from '../src/billing/invoice-number';
import { selectInvoice } from '../src/billing/invoices.sql';
import { drawInvoice } from '../src/billing/pdf/draw-invoice';
import { serverForFile } from './support/file-server';
import { advance, confirmedLoad, sharedBooking } from './support/fixtures';
import { canReadPdfs, download, textOfPdf } from './support/pdf';

const server = await serverForFile({ env: { TAX_PERCENT: '5' } });

test('the financial year turns at midnight in India', () => {
  expect(financialYear(new Date('2027-03-31T18:29:59.999Z'))).toBe(2026);
  expect(financialYear(new Date('2027-03-31T18:30:00.000Z'))).toBe(2027);
});

test('a number never passes 16 characters', () => {
  expect([1, 999_999, 1_000_000, 10_000_000].map((n) => invoiceNumber('final', 2026, n))).toEqual([
    'INV/26-27/000001',
    'INV/26-27/999999',
    'INV/2627/1000000',
    'INV26/10000000',
  ]);
});

test('a changed amount is a line of its own, and tax is carved out of the total', async () => {
  server.clock.set('2031-05-01T06:00:00Z');
  const { driver, booking } = await confirmedLoad(server);
  const { invoices } = await advance(driver, booking, 'delivered', 2400);
  expect(invoices).toMatchObject([
    { number: 'PRO/31-32/000001', lines: [{ kind: 'freight', amount: 200 }], total: 200 },
    {
      number: 'INV/31-32/000001',
      lines: [
        { kind: 'freight', amount: 200 },
        { kind: 'adjustment', amount: 2200 },
      ],
      subtotal: 2285.71,
      tax: 114.29,
      total: 2400,
    },
  ]);
});

test('any mix of letters and marks can be drawn', async () => {
  const { booking } = await confirmedLoad(server);
  const invoice = (await selectInvoice(server.ctx.db, booking.invoices[0].id))!;
  const blocks = [0x20, 0x300, 0x600, 0x680, 0x2000, 0x1f300];
  for (let block = 0x900; block <= 0xd00; block += 0x80) blocks.push(block);
  const name = fc.constantFrom(...blocks).chain((block) => {
    const letter = fc.integer({ min: block, max: block + 0x7f });
    const sign = fc.oneof({ arbitrary: letter, weight: 9 }, fc.constantFrom(0x200c, 0x200d, 0x20));
    return fc
      .array(sign, { minLength: 1, maxLength: 12 })
      .map((codes) => String.fromCodePoint(...codes));
  });
  const draws = fc.asyncProperty(
    fc.array(name, { minLength: 30, maxLength: 50 }),
    async (names) => {
      const items = names.map((one) => ({ ...invoice.snapshot.items[0]!, name: one }));
      const bytes = await drawInvoice({ ...invoice, snapshot: { ...invoice.snapshot, items } });
      expect(bytes.subarray(-6).toString()).toBe('%%EOF\n');
    },
  );
  await fc.assert(draws, { seed: 5, numRuns: 8, endOnFailure: true });
});

describe.runIf(canReadPdfs)('the PDF', () => {
  async function deliveredLoadOf(names: string[]) {
    const { driver, trip, farmer } = await confirmedLoad(server, {
      name: 'ज्ञानेश्वर पाटील',
      language: 'mr',
    });
    const items = names.map((name) => ({ name, quantity: 1, unit: 'crate', weightKg: 2.5 }));
    const booking = await farmer.post('/bookings', { ...sharedBooking(trip), items });
    const { invoices } = await advance(driver, booking, 'delivered', 2400);
    return { driver, farmer, booking, invoice: invoices[1] };
  }

  test('shows the parties, vehicle, route, items and total, the same each time', async () => {
    const { driver, farmer, booking, invoice } = await deliveredLoadOf(['टमाटर', '<b>=1+1 & 5%']);
    const first = await download(farmer, invoice);
    await farmer.patch('/me', { name: 'Another name', language: 'en' });
    expect((await download(driver, invoice)).equals(first)).toBe(true);
    expect(first.length).toBeLessThan(40_000);
    const text = textOfPdf(first);
    const parties = [
      'ज्ञानेश्वर पाटील',
      'Test driver',
      farmer.phone.slice(-5),
      driver.phone.slice(-5),
    ];
    const load = [driver.vehicle.regNo.slice(-4), 'Lasalgaon', 'Nashik', 'टमाटर', '<b>=1+1 & 5%'];
    const bill = [invoice.number, booking.ref, 'एकूण', '₹2,400', '₹114.29', '₹2,390'];
    for (const part of [...parties, ...load, ...bill]) expect(text).toContain(part);
  });

  test('gives the planned pickup on the proforma, and the real one on the invoice', async () => {
    const { farmer, driver, booking } = await confirmedLoad(server);
    const { invoices, events } = await advance(driver, booking, 'delivered');
    const instants = [booking.pickupAt, events[1].at].map((at) => new Date(at));
    for (const [index, at] of instants.entries()) {
      const day = indiaDate(at).split('-').reverse().join('-');
      const text = textOfPdf(await download(farmer, invoices[index]));
      expect(text).toContain(`${day}, ${indiaTime(at)}`);
    }
  });

  test('keeps names in every major script, each in its own font', async () => {
    const names = {
      Bengali: 'শ্রীকৃষ্ণ',
      Gurmukhi: 'ਗੁਰਪ੍ਰੀਤ',
      Gujarati: 'દ્વિવેદી',
      Oriya: 'ମହାନ୍ତି',
      Tamil: 'கிருஷ்ணன்',
      Telugu: 'శ్రీనివాస్',
      Kannada: 'ಶ್ರೀಕೃಷ್ಣ',
      Malayalam: 'ശ്രീകൃഷ്ണൻ',
    };
    const { farmer, invoice } = await deliveredLoadOf(Object.values(names));
    const bytes = await download(farmer, invoice);
    const text = textOfPdf(bytes);
    for (const [script, name] of Object.entries(names)) {
      expect(text).toContain(name);
      expect(bytes.includes(`+NotoSans${script}`)).toBe(true);
    }
    expect((await download(farmer, invoice)).equals(bytes)).toBe(true);
  });

  test('runs 50 items over pages that each have the heading', async () => {
    const names = Array.from({ length: 50 }, (_, index) => `Lot-${index}-${'W'.repeat(30)}`);
    const { farmer, invoice } = await deliveredLoadOf(names);
    const pages = textOfPdf(await download(farmer, invoice))
      .split('\f')
      .slice(0, -1);
    expect(pages.join('').match(/Lot-\d+/g)).toEqual(names.map((_, index) => `Lot-${index}`));
    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages.filter((text) => text.includes('Lot-')))
      expect(page).toContain('Goods');
    expect(pages.at(-1)).toContain('₹2,400');
  });
});
