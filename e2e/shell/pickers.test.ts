import { addIndiaDays, indiaDate } from '@rural-cargo/shared';
import { describe, test } from 'vitest';
import { createFormats } from '../../apps/mobile/src/i18n/format';
import { appForFile, auditScreen, READERS } from '../support';

const { server, openPhone } = await appForFile();

describe.each(READERS)('in $language at $textScale', (reader) => {
  test('a date weeks ahead and a time are chosen without typing', async () => {
    const phone = await openPhone({ as: await server.signIn(), path: 'fixed-hire', ...reader });
    const format = createFormats(reader.language, Date.now);
    const date = addIndiaDays(indiaDate(server.clock.now()), 40);

    await phone.choose(phone.t('form.otherDate'));
    await auditScreen(phone, `dates-${reader.language}`);
    await phone.tap(format.date(date));
    await phone.page.getByRole('radio', { name: format.day(date), checked: true }).waitFor();

    await phone.tap(/, .*(\d:\d\d|Choose a time|वेळ निवडा)/);
    await phone.page
      .getByRole('radiogroup', { name: phone.t('calendar.dayPart.evening') })
      .getByRole('radio', { name: '5:00' })
      .click();
    await phone.choose(':30');
    await auditScreen(phone, `times-${reader.language}`);
    await phone.tap(new RegExp(`^${phone.t('common.done')}`));
    await phone.see(format.clock('17:30'));
  });
});
