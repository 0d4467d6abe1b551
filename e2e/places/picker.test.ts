import { expect, test } from 'vitest';
import { appForFile, auditScreen, READERS, type Phone } from '../support';
import type { PhoneOptions } from '../support/phone';

const { server, openPhone } = await appForFile();

async function openSearch(options: PhoneOptions = {}) {
  return openPhone({ as: await server.signIn(), path: 'shared-hire', ...options });
}
const type = (phone: Phone, text: string) => phone.field(phone.t('places.search')).fill(text);
const row = (phone: Phone, name: string) =>
  phone.page.getByRole('dialog').getByText(name, { exact: true }).first();
const shownIn = (phone: Phone, field: string) => expect.poll(() => phone.byId(field).innerText());

async function pick(phone: Phone, field: string, typed: string, name: string) {
  await phone.byId(field).click();
  await type(phone, typed);
  await row(phone, name).click();
}

test('a name typed at speed is asked for only when whole, and is a recent place after a reload', async () => {
  const phone = await openSearch();
  // A set, because a socket that connects late has what is on screen fetched again.
  const asked = new Set<string>();
  phone.page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/places') asked.add(searchParams.get('q') ?? '');
  });
  await phone.page.clock.install();
  await phone.byId('pickup').click();
  await phone.field('Village, market or PIN').waitFor();
  await phone.page.clock.pauseAt(Date.now() + 30_000);
  await phone.field('Village, market or PIN').pressSequentially('kothure');
  await phone.button('Use “kothure” as the address').waitFor();
  await phone.page.clock.resume();
  await row(phone, 'Kothure').click();
  expect([...asked]).toEqual(['kothure']);

  await phone.open('shared-hire');
  await phone.byId('pickup').click();
  await phone.see('Recent');
  await row(phone, 'Kothure').waitFor();
});

test('with no network, markets and the places round the last pickup are still found', async () => {
  const phone = await openSearch();
  await pick(phone, 'pickup', '422306', 'Lasalgaon');
  await phone.byId('pickup').click();
  await phone.see('Nearby');
  await phone.setOffline(true);
  await type(phone, 'नैताळे');
  await phone.see('Only those saved on this phone are shown.');
  await row(phone, 'Naitale').click();
  await pick(phone, 'drop', 'bombay', 'Vashi APMC');
  await shownIn(phone, 'pickup').toContain('Naitale');
  await shownIn(phone, 'drop').toContain('Vashi APMC');
});

test('unknown text asks for the nearest village, and stays text', async () => {
  const phone = await openSearch();
  await phone.byId('pickup').click();
  await type(phone, '<i>Gate 4 & 50%');
  await phone.tap('Use “<i>Gate 4 & 50%” as the address');
  await phone.see('Which village or town is nearest to this address?');
  await type(phone, 'nifad');
  await row(phone, 'Niphad').click();
  await shownIn(phone, 'pickup').toContain('<i>Gate 4 & 50%, Niphad');
});

test('a position fix is named after the nearest place', async () => {
  const phone = await openSearch({ location: { lat: 20.085, lng: 74.11 } });
  await phone.byId('pickup').click();
  await phone.tap('Use my location');
  await shownIn(phone, 'pickup').toContain('Near Niphad');
});

test('with location denied, the picker leads to typing', async () => {
  const phone = await openSearch();
  await phone.byId('pickup').click();
  await phone.tap('Use my location');
  await phone.see('Location is not allowed. Type the name of your village above.');
  await type(phone, 'ojhar');
  await row(phone, 'Ozar').click();
  await shownIn(phone, 'pickup').toContain('Ozar');
});

test('location is allowed but no fix comes: a short wait, then typing', async () => {
  const phone = await openSearch({ location: { lat: 20.085, lng: 74.11 } });
  await phone.page.evaluate('navigator.geolocation.getCurrentPosition = () => {}; 0');
  await phone.byId('pickup').click();
  await phone.tap('Use my location');
  await phone.see('Finding your location…');
  await phone.see('Could not find your location. Type the name of your village above.');
  await type(phone, 'सिन्नर');
  await row(phone, 'Sinnar').click();
  await shownIn(phone, 'pickup').toContain('Sinnar');
});

test.each(READERS)('the picker reads well in $language', async (reader) => {
  const phone = await openSearch(reader);
  const { t } = phone;
  const audit = (state: string) => auditScreen(phone, `picker-${state}-${reader.language}`);
  await phone.byId('pickup').click();
  await phone.tap(t('places.useLocation'));
  await phone.see(t('places.noLocation.denied'));
  await audit('start');
  await type(phone, 'pimpalgaon');
  const baswant = row(phone, reader.language === 'en' ? 'Pimpalgaon Baswant' : 'पिंपळगाव बसवंत');
  await baswant.waitFor();
  await audit('results');
  await baswant.click();

  await phone.byId('drop').click();
  await phone.see(t('places.markets'));
  await audit('markets');
  await type(phone, 'Zzyzx farm');
  await phone.see(t('places.notListed'));
  await audit('unknown');
  await phone.tap(t('places.useAddress', { address: 'Zzyzx farm' }));
  await phone.see(t('places.askVillage'));
  await audit('address');
});
