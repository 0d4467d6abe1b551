import { expect, test } from 'vitest';
import { itemBox, openHire, pickPlace, startJourney } from '../steps/customer';
import { appForFile, requestFixed, type Phone } from '../support';

const { server, openPhone } = await appForFile();

const nameInForm = (phone: Phone) => itemBox(phone, 'name').inputValue();
const goBack = (phone: Phone) => phone.tap(phone.t('common.back'));
const answer = async (phone: Phone, choice: 'keep' | 'replace') => {
  await phone.see(phone.t('offline.replaceTitle'));
  await phone.tap(choice === 'keep' ? 'Go back' : phone.t('offline.replace'));
  await phone.gone(phone.t('offline.replaceTitle'));
};

async function farmerWithCancelledRequest() {
  const farmer = await server.signIn();
  const { id, items } = await requestFixed(server, farmer);
  await farmer.post(`/bookings/${id}/cancel`);
  const phone = await openPhone({ as: farmer });
  const bookAgain = async () => {
    await phone.open(`bookings/${id}`);
    await phone.tap(phone.t('customer.detail.bookAgain'));
  };
  return { phone, bookAgain, booked: items[0].name };
}

/** Leaves at once, before the form's pause for saving is over. */
async function beginFixedRequest(phone: Phone) {
  await openHire(phone, 'fixed');
  await itemBox(phone, 'name').fill('Drumsticks');
  await goBack(phone);
  await itemBox(phone, 'name').waitFor({ state: 'detached' });
}

test('Book again asks before it replaces a half-written form', async () => {
  const { phone, bookAgain, booked } = await farmerWithCancelledRequest();
  await beginFixedRequest(phone);

  await bookAgain();
  await answer(phone, 'keep');
  await phone.open('fixed-hire');
  await expect.poll(() => nameInForm(phone)).toBe('Drumsticks');

  await bookAgain();
  await answer(phone, 'replace');
  await expect.poll(() => nameInForm(phone)).toBe(booked);
});

test('Book again asks nothing about a form that it filled, until something is typed there', async () => {
  const { phone, bookAgain, booked } = await farmerWithCancelledRequest();
  await bookAgain();
  await expect.poll(() => nameInForm(phone)).toBe(booked);
  await goBack(phone);

  await bookAgain();
  await expect.poll(() => nameInForm(phone)).toBe(booked);
  await itemBox(phone, 'name').fill('Drumsticks');
  await goBack(phone);
  await phone.tap(phone.t('customer.detail.bookAgain'));
  await answer(phone, 'keep');
});

test('an empty search asks before it replaces the journey of a half-written fixed hire', async () => {
  const phone = await openPhone({ as: await server.signIn() });
  await openHire(phone, 'fixed');
  await pickPlace(phone, 'pickup', 'Niphad');
  await goBack(phone);
  await beginFixedRequest(phone);

  await startJourney(phone, 'shared');
  await phone.tap(phone.t('load.search.tryFixed'));
  await answer(phone, 'replace');
  await expect.poll(() => nameInForm(phone)).toBe('Drumsticks');
  await expect.poll(() => phone.byId('pickup').innerText()).toContain('Lasalgaon');
});

test('Enter in a row of the load neither reloads the page nor loses the text', async () => {
  const phone = await openPhone({ as: await server.signIn(), path: 'fixed-hire' });
  await phone.page.evaluate(() => addEventListener('submit', () => console.error('Submitted')));
  await itemBox(phone, 'name').fill('Drumsticks');
  await phone.page.keyboard.press('Enter');
  await phone.choose(phone.t('common.unit.crate'));
  expect(await nameInForm(phone)).toBe('Drumsticks');
  expect(phone.errors).toEqual([]);
});
