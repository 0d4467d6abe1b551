import { wordsOf } from '@rural-cargo/shared/places';

const NAMES_A_YARD = /\b(market|mandi|apmc|yard|baza+r)\b|मार्केट|मंडी|बाज़?ार|एपीएमसी|यार्ड/i;

export function hasDevanagari(text: string): boolean {
  return /[\u0900-\u097f]/.test(text);
}

/** Whether the name already says that it is a market, as "Vashi APMC" does. */
export function namesAYard(name: string): boolean {
  return NAMES_A_YARD.test(name);
}

/** Tells a market from its town: "Lasalgaon Market", "लासलगाव मार्केट". */
export function marketLabel(name: string): string {
  if (namesAYard(name)) return name;
  return `${name} ${hasDevanagari(name) ? 'मार्केट' : 'Market'}`;
}

export function marketId(name: string, district: string): string {
  return wordsOf(`${name} ${district}`).join('-').slice(0, 100);
}
