import type { Phone } from '../support';

export async function loseNetwork(phone: Phone) {
  await phone.setOffline(true);
  await phone.see(phone.t('offline.banner.offline'));
}

/** Waits until the phone's stored cache holds all of these words. */
export async function savedOnPhone({ page }: Phone, ...words: string[]) {
  await page.waitForFunction((wanted) => {
    const key = Object.keys(localStorage).find((name) => name.endsWith(':cache'));
    return key && wanted.every((word) => localStorage.getItem(key)?.includes(word));
  }, words);
}

export async function cancelOpenBooking(phone: Phone) {
  await phone.tap(phone.t('customer.detail.cancel'));
  await phone.tap(phone.t('customer.detail.cancelYes'));
}

/** Restarts the app with the phone's clock this far from the truth. */
export async function restartWithClockOff(phone: Phone, errorMs: number) {
  await phone.page.addInitScript((error) => {
    Date.now = () => new Date().getTime() + error;
  }, errorMs);
  await phone.page.reload();
}
