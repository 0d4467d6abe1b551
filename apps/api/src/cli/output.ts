import { indiaDate, indiaTime } from '@rural-cargo/shared';

/** What a user typed must not move a terminal's cursor or start a line of its own. */
export function printable(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

export function indiaDateTime(instant: Date): string {
  return `${indiaDate(instant)} ${indiaTime(instant)}`;
}

export function printLines(lines: string[], whenEmpty: string): void {
  console.log(lines.length > 0 ? lines.map(printable).join('\n') : whenEmpty);
}
