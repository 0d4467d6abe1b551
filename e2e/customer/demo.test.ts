import { expect, test } from 'vitest';
import { addOnions, openHire, seeStatus } from '../steps/customer';
import { appForFile } from '../support';

const { server, openPhone } = await appForFile({ mode: 'demo' });

test("in the demo, the suggested search leads to a newcomer's first booking", async () => {
  const phone = await openPhone({ as: await server.signIn() });
  await phone.see('No trips yet.');
  await openHire(phone, 'shared');
  await phone.tap(/^Try /);
  await phone.byId('match').first().click();
  await addOnions(phone, '2');
  await phone.tap('Submit booking');
  await seeStatus(phone, 'Confirmed');
  expect(phone.errors).toEqual([]);
});
