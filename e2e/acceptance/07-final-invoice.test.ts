import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { canReadPdfs, textOfPdf } from '../../apps/api/test/support/pdf';
import { deliver } from '../steps/driver';
import { advance, appForFile, confirmedLoad } from '../support';

const { server, openPhone } = await appForFile();

it('acceptance check 7: a delivery at 2400 gives an invoice of 2400, whose PDF downloads', async () => {
  const { driver, farmer, booking } = await confirmedLoad(server);
  await advance(driver, booking, 'arrived');
  const [atWheel, atFarm] = await Promise.all([
    openPhone({ as: driver, role: 'driver', path: `jobs/${booking.id}` }),
    openPhone({ as: farmer, path: `bookings/${booking.id}` }),
  ]);

  await deliver(atWheel.page, atWheel.page, '2400');
  for (const phone of [atWheel, atFarm]) {
    await expect
      .poll(() => phone.byId('bill').innerText())
      .toMatch(/Change at delivery\s+₹2,200\s+Total\s+₹2,400/);
  }

  const downloading = atFarm.page.waitForEvent('download');
  await atFarm.tap('Invoice PDF');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^INV.*\.pdf$/);
  const pdf = readFileSync(await download.path());
  expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
  if (canReadPdfs) expect(textOfPdf(pdf)).toMatch(/Total[^₹]*₹\s*2,400/);
});
