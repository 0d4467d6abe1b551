import { expect, test } from 'vitest';
import { appForFile } from '../support';

const { server, openPhone } = await appForFile();

test('name, preference and language reach the server and survive a reload', async () => {
  const farmer = await server.signIn();
  const phone = await openPhone({ as: farmer, path: 'settings' });
  await phone.tap('Change name');
  await phone.field('Your name').fill(' <b>शेतकरी</b> ');
  await phone.tap('Save');
  await phone.page.getByRole('switch', { name: 'SMS about offers and answers' }).click();
  await phone.choose('मराठी');
  await expect
    .poll(() => farmer.get('/me'))
    .toMatchObject({ name: '<b>शेतकरी</b>', language: 'mr', preferences: { offerSms: false } });

  await phone.page.reload();
  await phone.see('सेटिंग');
  await phone.see('<b>शेतकरी</b>');
  expect(await phone.page.getByRole('switch').isChecked()).toBe(false);
});

test('a role is added in Settings and switched from the drawer', async () => {
  const person = await server.signIn();
  const phone = await openPhone({ as: person, path: 'settings' });
  await phone.tap(/^Add role: Vehicle owner/);
  await phone.tap('Add');
  await phone.gone('Notification preferences');
  await phone.menu('Vehicles');
  expect((await person.get('/me')).roles.sort()).toEqual(['customer', 'owner']);

  await phone.menu('Switch to Customer');
  await phone.see('No trips yet.');
  expect(phone.errors).toEqual([]);
});

test("a link opens above the home, and both the app's and the browser's Back work", async () => {
  const phone = await openPhone({ as: await server.signIn(), path: 'settings' });
  await phone.tap('Back');
  await phone.see('No trips yet.');
  await phone.menu('History');
  await expect.poll(() => phone.page.url()).toBe(`${server.url}/app/history`);
  await phone.page.goBack();
  await phone.gone('Past');
  await phone.see('Shared hire');

  await phone.open('no-such-page');
  await phone.see('No trips yet.');
});

test('the app reopens with no network', async () => {
  const phone = await openPhone({
    as: await server.signIn({ name: 'Test farmer' }),
    path: 'settings',
    serviceWorker: true,
  });
  await phone.keptForOffline();
  await phone.setOffline(true);
  await phone.page.reload();
  await phone.see('Test farmer');
  await phone.see(/offline/i);
});
