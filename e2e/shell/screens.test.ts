import { describe, test } from 'vitest';
import { askForCode } from '../steps/sign-in';
import { appForFile, auditScreen, READERS } from '../support';

const { server, openPhone } = await appForFile();

describe.each(READERS)('in $language at $textScale', (reader) => {
  const named = (screen: string) => `${screen}-${reader.language}`;

  test('the sign-in screens pass the audit', async () => {
    const phone = await openPhone(reader);
    const { t } = phone;
    await auditScreen(phone, named('sign-in'));

    await askForCode(phone, reader.language === 'en' ? '9000000001' : '9000000002');
    await phone.field(t('account.code.label')).fill('654321');
    await phone.see(t('errors.wrong_code'));
    await auditScreen(phone, named('sign-in-code'));

    await phone.field(t('account.code.label')).fill('123456');
    await phone.tap(t('common.continue'));
    await phone.see(t('form.choose'));
    await auditScreen(phone, named('first-sign-in'));
  });

  test('the drawer and settings pass the audit', async () => {
    const as = await server.signIn({
      name: 'Test farmer with a rather long name',
      roles: ['customer', 'driver'],
    });
    const phone = await openPhone({ as, ...reader });
    const { t } = phone;
    await phone.tap(t('common.menu'));
    await phone.button(t('account.settings.title')).click({ trial: true });
    await auditScreen(phone, named('drawer'));

    await phone.tap(t('account.settings.title'));
    await phone.page.getByRole('navigation').waitFor({ state: 'hidden' });
    await auditScreen(phone, named('settings'));

    await phone.tap(new RegExp(`^${t('account.credits.title')}`));
    await auditScreen(phone, named('credits'));
    await phone.page.keyboard.press('Escape');

    await phone.tap(t('account.deletion.request'));
    await auditScreen(phone, named('confirm'));
  });
});
