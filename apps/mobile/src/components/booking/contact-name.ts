import type { Contact } from '@rural-cargo/shared/wire';
import type { TFunction } from 'i18next';

/** An erased account has no name. */
export function contactName({ name }: Pick<Contact, 'name'>, t: TFunction): string {
  return name || t('booking.noName');
}
