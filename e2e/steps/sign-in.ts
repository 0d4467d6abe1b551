import type { Phone } from '../support';

export async function askForCode(phone: Phone, number: string) {
  await phone.field(phone.t('account.signIn.phone')).fill(number);
  await phone.tap(phone.t('account.signIn.sendCode'));
}

export async function signInOnScreen(phone: Phone, number: string) {
  await askForCode(phone, number);
  await phone.field(phone.t('account.code.label')).fill('123456');
}
