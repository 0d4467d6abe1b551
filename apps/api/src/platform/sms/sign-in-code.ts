import type { Language } from '@rural-cargo/shared';
import type { Context } from '../context';
import { fillIn, signed, SMS_TEXTS, templateName } from './templates';

/** Goes straight to the gateway: ahead of the outbox, and never stored as text. */
export function sendSignInCode(
  ctx: Context,
  to: string,
  language: Language,
  code: string,
): Promise<void> {
  const text = signed(fillIn(SMS_TEXTS.sign_in_code[language], code));
  return ctx.sms.send({ to, template: templateName('sign_in_code', language), text, urgent: true });
}
