import type { Language } from '@rural-cargo/shared';
import type { Context } from '../context';

const TEXTS: Record<Language, string> = {
  en: '{code} is your Rural Cargo code. Do not share it.',
  hi: 'Rural Cargo कोड: {code}. इसे किसी को न बताएं।',
  mr: 'Rural Cargo कोड: {code}. हा कोणालाही सांगू नका.',
};

/** Goes straight to the gateway: ahead of the outbox, and never stored as text. */
export function sendSignInCode(
  ctx: Context,
  to: string,
  language: Language,
  code: string,
): Promise<void> {
  const text = TEXTS[language].replace('{code}', code);
  return ctx.sms.send({ to, template: `sign_in_code.${language}`, text });
}
