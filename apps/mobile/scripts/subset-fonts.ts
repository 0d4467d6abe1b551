import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ICON_SOURCES } from './icon-sources';

const load = createRequire(__filename);
const subsetFont: (font: Buffer, text: string, options: object) => Promise<Buffer> =
  load('subset-font');

const APP = path.join(__dirname, '..');
const VECTOR_ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

function range(first: number, last: number): string {
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));
}

const SIGNS = range(0x20, 0x7e) + '\u00a0₹·•×÷°–—‘’“”…→←−≈';
const LATIN = SIGNS + range(0xa1, 0x17f);
const DEVANAGARI = SIGNS + range(0x900, 0x97f) + '\u200c\u200d\u25cc';

function googleFont(family: string, file: string, weight: string): string {
  return `@expo-google-fonts/${family}/${weight}/${file}_${weight}.ttf`;
}
const jakarta = (weight: string): string =>
  googleFont('plus-jakarta-sans', 'PlusJakartaSans', weight);
const noto = (weight: string): string =>
  googleFont('noto-sans-devanagari', 'NotoSansDevanagari', weight);

function iconGlyphs(): Record<string, number> {
  const all: Record<string, number> = load(`${VECTOR_ICONS}/glyphmaps/MaterialCommunityIcons.json`);
  return Object.fromEntries(
    Object.entries(ICON_SOURCES).map(([name, source]) => {
      const glyph = all[source];
      if (glyph === undefined) throw new Error(`Material Design Icons has no "${source}".`);
      return [name, glyph];
    }),
  );
}

async function main(): Promise<void> {
  const glyphs = iconGlyphs();
  const fonts: [name: string, source: string, text: string][] = [
    ['Jakarta', jakarta('400Regular'), LATIN],
    ['JakartaSemiBold', jakarta('600SemiBold'), LATIN],
    ['JakartaBold', jakarta('700Bold'), LATIN],
    ['Devanagari', noto('400Regular'), DEVANAGARI],
    ['DevanagariSemiBold', noto('600SemiBold'), DEVANAGARI],
    ['Sora', googleFont('sora', 'Sora', '700Bold'), 'Rural Cargo'],
    [
      'Icons',
      `${VECTOR_ICONS}/Fonts/MaterialCommunityIcons.ttf`,
      String.fromCodePoint(...Object.values(glyphs)),
    ],
  ];
  await mkdir(path.join(APP, 'assets/fonts'), { recursive: true });
  for (const [name, source, text] of fonts) {
    const subset = await subsetFont(await readFile(load.resolve(source)), text, {
      targetFormat: 'sfnt',
    });
    await writeFile(path.join(APP, `assets/fonts/${name}.ttf`), subset);
  }
  await writeFile(
    path.join(APP, 'assets/icon-glyphs.json'),
    JSON.stringify(glyphs, null, 2) + '\n',
  );
}

void main();
