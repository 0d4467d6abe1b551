import { indiaDate } from '@rural-cargo/shared';
import type { Invoice } from '@rural-cargo/shared/wire';

const SERIES = { final: 'INV', proforma: 'PRO' } as const;
const MOST_CHARACTERS = 16;

/** The calendar year in which the financial year, April to March, began. */
export function financialYear(instant: Date): number {
  const date = indiaDate(instant);
  return Number(date.slice(0, 4)) - (date.slice(5) < '04-01' ? 1 : 0);
}

/** INV/26-27/000001. From the millionth on, separators make room for digits: INV/2627/1000000. */
export function invoiceNumber(kind: Invoice['kind'], year: number, serial: number): string {
  const [from, to] = [year, year + 1].map((one) => String(one).slice(2));
  const digits = String(serial).padStart(6, '0');
  const forms = [`/${from}-${to}/`, `/${from}${to}/`].map((years) => SERIES[kind] + years + digits);
  return forms.find((form) => form.length <= MOST_CHARACTERS) ?? `${SERIES[kind]}${from}/${digits}`;
}
