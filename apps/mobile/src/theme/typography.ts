import { textScale } from './text-scale';

export type Weight = 'regular' | 'semibold' | 'bold';

const VARIANTS = {
  display: { size: 28, weight: 'bold' },
  title: { size: 24, weight: 'bold' },
  heading: { size: 20, weight: 'semibold' },
  subheading: { size: 17, weight: 'semibold' },
  label: { size: 15, weight: 'semibold' },
  body: { size: 15, weight: 'regular' },
  caption: { size: 13, weight: 'regular' },
} as const satisfies Record<string, { size: number; weight: Weight }>;

export type TextVariant = keyof typeof VARIANTS;

const SCRIPTS = {
  latin: { regular: 'Jakarta', semibold: 'JakartaSemiBold', bold: 'JakartaBold', leading: 1.36 },
  // Vowel signs above and below the letters need taller lines.
  devanagari: {
    regular: 'Devanagari',
    semibold: 'DevanagariSemiBold',
    bold: 'DevanagariSemiBold',
    leading: 1.55,
  },
} as const;

export const WORDMARK_FONT = 'Sora';

interface Font {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** The font follows the words and not the app's language: a Marathi name can be on an English page. */
export function fontFor(words: string, variant: TextVariant, weight?: Weight): Font {
  const script = /[\u0900-\u097f]/.test(words) ? SCRIPTS.devanagari : SCRIPTS.latin;
  const fontSize = VARIANTS[variant].size * textScale;
  return {
    fontFamily: script[weight ?? VARIANTS[variant].weight],
    fontSize,
    lineHeight: Math.round(fontSize * script.leading),
  };
}
