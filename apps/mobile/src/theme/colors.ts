export const colors = {
  page: '#0A0E14',
  panel: '#0D1119',
  input: '#131923',
  card: '#161C26',
  hairline: '#252D3A',
  outline: '#3A4556',
  scrim: 'rgba(3, 5, 8, 0.78)',

  accent: '#FF6B00',
  accentBright: '#FF8A33',
  accentPressed: '#CC5500',
  onAccent: '#0A0D12',
  heroGradient: ['#33190A', '#1D1716', '#12161F'],

  text: '#F4F6F9',
  secondary: '#9AA4B2',

  warning: '#FBBF24',
  success: '#4ADE80',
  info: '#60A5FA',
  error: '#EF4444',
  /** The error red is under 4.5:1 on its own tint, so words use this one. */
  errorBright: '#FB8A8A',
} as const;

const TONES = {
  neutral: { base: colors.secondary, text: '#B8C0CC' },
  accent: { base: colors.accent, text: colors.accentBright },
  warning: { base: colors.warning, text: colors.warning },
  success: { base: colors.success, text: colors.success },
  info: { base: colors.info, text: colors.info },
  error: { base: colors.error, text: colors.errorBright },
} as const;

export type Tone = keyof typeof TONES;

/** A colour for words and icons. */
export type Ink = Tone | 'text' | 'secondary' | 'price' | 'onAccent';

export function withOpacity(hex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hex + alpha.padStart(2, '0');
}

export function tint(tone: Tone): { backgroundColor: string; borderColor: string } {
  const { base } = TONES[tone];
  return { backgroundColor: withOpacity(base, 0.16), borderColor: withOpacity(base, 0.4) };
}

export function inkColor(ink: Ink): string {
  if (ink === 'text' || ink === 'secondary' || ink === 'onAccent') return colors[ink];
  return TONES[ink === 'price' ? 'warning' : ink].text;
}
