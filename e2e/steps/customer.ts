import type { HireType } from '@rural-cargo/shared';
import type { DayPart } from '../../apps/mobile/src/i18n/format';
import type { Phone } from '../support/phone';

export const startingWith = (words: string) =>
  new RegExp(`^${words.replace(/[^\p{L}\p{M}\d ]/gu, '\\$&')}`);

/** From the customer's home. */
export const openHire = (phone: Phone, type: HireType) =>
  phone.tap(startingWith(phone.t(`common.hireType.${type}`)));

export async function typePlace(phone: Phone, name: string) {
  await phone.field(phone.t('places.search')).fill(name);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: startingWith(name) })
    .first()
    .click();
}

export async function pickPlace(phone: Phone, field: 'pickup' | 'drop', name: string) {
  await phone.byId(field).click();
  await typePlace(phone, name);
}

/** From the customer's home to a form that goes from Lasalgaon to Nashik tomorrow. */
export async function startJourney(
  phone: Phone,
  type: HireType,
  [from, to] = ['Lasalgaon', 'Nashik'],
) {
  await openHire(phone, type);
  await pickPlace(phone, 'pickup', from);
  await pickPlace(phone, 'drop', to);
  await phone.choose(phone.t('calendar.tomorrow'));
  if (type === 'fixed') await pickTime(phone);
}

/** 6:00 in the morning, unless another hour is given. */
export async function pickTime(phone: Phone, part: DayPart = 'morning', hour = '6:00') {
  await phone.tap(startingWith(`${phone.t('customer.journey.time')}, `));
  await phone.page
    .getByRole('radiogroup', { name: phone.t(`calendar.dayPart.${part}`) })
    .getByRole('radio', { name: hour, exact: true })
    .click();
  await phone.tap(startingWith(phone.t('common.done')));
}

const ITEM_LABELS = {
  name: 'load.items.name',
  quantity: 'load.items.quantity',
  each: 'load.items.each.bag',
  weight: 'load.items.all.bag',
} as const;

/** `each` and `weight` are those of a row of bags: of one, and of all. */
export const itemBox = (phone: Phone, field: keyof typeof ITEM_LABELS, number = 1) =>
  phone.field(phone.t('load.items.inRow', { field: phone.t(ITEM_LABELS[field]), number }));

/** The chip puts the cursor in the quantity. */
export async function addOnions(phone: Phone, bags: string) {
  await phone.tap(phone.t('produce.onion'));
  await phone.page.keyboard.type(bags);
}

/** Row n is "Lot n", one bag of 10 + n kg. */
export async function fillRows(phone: Phone, count: number) {
  for (let number = 1; number <= count; number++) {
    if (number > 1) await phone.tap(phone.t('load.items.add'));
    await itemBox(phone, 'name', number).fill(`Lot ${number}`);
    await itemBox(phone, 'quantity', number).fill('1');
    await itemBox(phone, 'each', number).fill(String(10 + number));
  }
}

export const seeStatus = (phone: Phone, status: string) =>
  phone.byId('booking-hero').getByText(status, { exact: true }).waitFor();
