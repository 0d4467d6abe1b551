import {
  formatPhone,
  formatRegNo,
  formatRupees,
  groupDigits,
  indiaDate,
  indiaTime,
} from '@rural-cargo/shared';
import { placeLabel } from '@rural-cargo/shared/places';
import type { Place } from '@rural-cargo/shared/wire';
import { toInvoice } from '../invoice-view';
import type { InvoiceRow } from '../invoices.sql';
import { labelIn, type Label } from './labels';
import { cell, PAGE, STYLES, WHOLE_WIDTH, type Cell, type Sheet } from './sheet';
import type { Column } from './typesetting';

const third = (index: number): Column => ({ x: PAGE.left + index * 173, width: 161 });
const toRight = (x: number, edge: number = PAGE.right - 10): Column => {
  return { x, width: edge - x, align: 'right' };
};

const dayOf = (instant: Date): string => indiaDate(instant).split('-').reverse().join('-');
const figure = (value: number): string => groupDigits(String(Number(value.toFixed(3))));

export function drawHeading(sheet: Sheet, { kind, number, issuedAt, snapshot }: InvoiceRow): void {
  const { language, vehicle } = snapshot;
  const say = (label: Label): string => labelIn(language, label);
  const fact = (index: number, label: Label, value: string, detail = ''): Cell => ({
    column: third(index),
    paragraphs: [
      [say(label), STYLES.caption],
      [value, STYLES.strong],
      [detail, STYLES.body],
    ],
  });
  const party = (index: number, role: 'customer' | 'carrier' | 'driver'): Cell => {
    const { name, phone } = snapshot[role];
    return phone ? fact(index, role, name, formatPhone(phone)) : fact(index, role, say('erased'));
  };
  const stop = (index: number, label: Label, place: Place): Cell => {
    const local = placeLabel(place, language);
    return fact(index, label, place.label, local === place.label ? '' : local);
  };
  const pickupAt = new Date(snapshot.pickupAt);
  const title: Cell['paragraphs'] = [
    [say(kind), STYLES.title],
    [number, STYLES.body],
  ];
  const rows = [
    [
      cell(third(0), 'Rural Cargo', STYLES.brand),
      { column: toRight(third(1).x, PAGE.right), paragraphs: title },
    ],
    [
      fact(0, 'date', dayOf(issuedAt)),
      fact(1, 'booking', String(snapshot.ref)),
      fact(2, 'pickupAt', `${dayOf(pickupAt)}, ${indiaTime(pickupAt)}`),
    ],
    [party(0, 'customer'), party(1, 'carrier'), party(2, 'driver')],
    [
      stop(0, 'pickup', snapshot.pickup),
      stop(1, 'drop', snapshot.drop),
      fact(2, 'vehicle', formatRegNo(vehicle.regNo), say(vehicle.type)),
    ],
  ];
  rows.forEach((row, index) => sheet.row(row, { padding: 10, ruled: index < rows.length - 1 }));
}

const ITEM_COLUMNS: [Column, Column, Column, Column] = [
  { x: PAGE.left + 10, width: 20 },
  { x: PAGE.left + 34, width: 220 },
  toRight(305, 440),
  toRight(445),
];

export function drawItems(sheet: Sheet, { snapshot: { items, language } }: InvoiceRow): void {
  const say = (label: Label): string => labelIn(language, label);
  const cells = (texts: string[], style: keyof typeof STYLES): Cell[] =>
    ITEM_COLUMNS.map((column, index) => cell(column, texts[index] ?? '', STYLES[style]));
  const drawHead = (): void => {
    const head = cells(['#', say('goods'), say('quantity'), say('weight')], 'caption');
    sheet.row(head, { padding: 5, fill: WHOLE_WIDTH });
  };
  const look = { padding: 4, ruled: true };
  sheet.skip(8);
  drawHead();
  items.forEach(({ name, quantity, unit, weightKg }, index) => {
    const amount = `${figure(quantity)} ${say(unit === 'kg' || quantity === 1 ? unit : `${unit}s`)}`;
    const row = cells([String(index + 1), name, amount, `${figure(weightKg)} kg`], 'body');
    if (sheet.makeRoom(sheet.heightOf(row, look))) drawHead();
    sheet.row(row, look);
  });
  const totalKg = items.reduce((sum, item) => sum + item.weightKg, 0);
  sheet.row(cells(['', say('totalWeight'), '', `${figure(totalKg)} kg`], 'strong'), { padding: 5 });
}

const AMOUNTS_BOX: Column = { x: 241, width: PAGE.right - 241 };
const AMOUNTS_HEIGHT = 175;

export function drawAmounts(sheet: Sheet, row: InvoiceRow): void {
  const say = (label: Label): string => labelIn(row.snapshot.language, label);
  const { lines, subtotal, tax, total } = toInvoice(row);
  const cells = (text: string, rupees: number, style: keyof typeof STYLES): Cell[] => [
    cell({ x: AMOUNTS_BOX.x + 10, width: 170 }, text, STYLES[style]),
    cell(toRight(420), formatRupees(rupees), STYLES[style]),
  ];
  sheet.makeRoom(AMOUNTS_HEIGHT);
  sheet.skip(12);
  for (const line of lines) sheet.row(cells(say(line.kind), line.amount, 'body'), { padding: 3 });
  sheet.skip(4);
  sheet.row(cells(say('total'), total, 'total'), { padding: 8, fill: AMOUNTS_BOX });
  sheet.skip(4);
  if (tax > 0) {
    sheet.row(cells(say('subtotal'), subtotal, 'caption'), { padding: 1 });
    sheet.row(cells(`${say('tax')} (${row.taxPercent}%)`, tax, 'caption'), { padding: 1 });
  }
  sheet.row([cell(toRight(PAGE.left), say(`${row.kind}Note`), STYLES.caption)], { padding: 10 });
}
