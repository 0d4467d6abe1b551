import { expect, test } from 'vitest';
import { appForFile } from '../support';
import { findFaults } from '../support/audit';

const { openPhone } = await appForFile();

test('the audit finds each kind of fault that it looks for', async () => {
  const phone = await openPhone();
  await phone.page.evaluate(() => {
    const faulty = `<p style="width: 30px; overflow: hidden; white-space: nowrap">Too long for its box</p>
      <p>account.signIn.title</p><button style="height: 48px"></button>`;
    document.querySelector('h1')?.insertAdjacentHTML('afterend', faulty);
    console.error('Broken');
  });
  expect(await findFaults(phone, 'planted-faults')).toEqual({
    access: [expect.stringContaining('button-name')],
    clipped: ['Too long for its box'],
    raw: ['account.signIn.title'],
    errors: ['Broken'],
  });
});
