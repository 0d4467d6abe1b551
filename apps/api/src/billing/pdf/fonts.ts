import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { readFileSync } from 'node:fs';
import { assetPath } from '../../platform/assets';

const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gurmukhi',
  'Gujarati',
  'Oriya',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
  'Arabic',
] as const;
type Script = (typeof SCRIPTS)[number] | 'Latin';

const WITH_BOLD: Script[] = ['Latin', 'Devanagari'];
const PATTERNS = SCRIPTS.map((name) => [name, new RegExp(`\\p{Script=${name}}`, 'u')] as const);
/** Joiners, spaces, and the marks and stops that scripts share. */
const FOLLOWS_ITS_RUN = /[\p{Script=Inherited} \u0964\u0965\u060c\u0640]/u;

const parsed = new Map<string, Font>();

/** Shaping is most of the work, and most words are on every invoice. */
function rememberShapes(font: Font): Font {
  const shape = font.layout.bind(font);
  const shapes = new LRUCache<string, GlyphRun>({ max: 2000, memoMethod: (text) => shape(text) });
  font.layout = (text) => {
    const run = shapes.memo(String(text));
    // pdfkit scales the positions in place, so it gets a copy.
    const positions = run.positions.map((position) => ({ ...position }));
    return Object.assign(Object.create(run) as GlyphRun, { positions });
  };
  return font;
}

/** Parsing a font costs more than drawing an invoice, so it is done once. */
export function fontOf(script: Script, bold = false): Font {
  const name = bold && WITH_BOLD.includes(script) ? `${script}Bold` : script;
  const font =
    parsed.get(name) ??
    rememberShapes(create(readFileSync(assetPath(`data/fonts/${name}.ttf`))) as Font);
  parsed.set(name, font);
  return font;
}

export interface Run {
  script: Script;
  text: string;
}

function scriptOf(character: string, before: Script | undefined): Script {
  if (before && FOLLOWS_ITS_RUN.test(character) && covers(before, character)) return before;
  if (character < '\u0600') return 'Latin';
  if (character === '\u0964' || character === '\u0965') return 'Devanagari';
  return PATTERNS.find(([, pattern]) => pattern.test(character))?.[0] ?? 'Latin';
}

function covers(script: Script, character: string): boolean {
  return fontOf(script).hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

/** A font shapes one script at a time. What no font has, such as an emoji, becomes a question mark. */
export function splitIntoRuns(text: string): Run[] {
  const runs: Run[] = [];
  for (const character of text) {
    const last = runs.at(-1);
    const script = scriptOf(character, last?.script);
    const drawable = covers(script, character);
    if (!drawable && /\p{Default_Ignorable_Code_Point}/u.test(character)) continue;
    const run: Run = drawable ? { script, text: character } : { script: 'Latin', text: '?' };
    if (last?.script === run.script) last.text += run.text;
    else runs.push(run);
  }
  return runs.flatMap(withoutTrailingUrduSpace);
}

/** Urdu is drawn from the right, which would move a closing space to its other side. */
function withoutTrailingUrduSpace(run: Run): Run[] {
  if (run.script !== 'Arabic' || !run.text.endsWith(' ')) return [run];
  return [
    { ...run, text: run.text.trimEnd() },
    { script: 'Latin', text: ' ' },
  ];
}
