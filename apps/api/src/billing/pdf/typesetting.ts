import { fontOf, splitIntoRuns, type Run } from './fonts';

export type Pdf = PDFKit.PDFDocument;

export interface TextStyle {
  size: number;
  color: string;
  bold?: boolean;
}

export interface Column {
  x: number;
  width: number;
  align?: 'right';
}

const LINE_SPACING = 1.5;
const graphemes = new Intl.Segmenter();

export const lineHeight = (style: TextStyle): number => style.size * LINE_SPACING;

/** Selects the run's font, and gives the options with which pdfkit lays the run out. */
function select(pdf: Pdf, run: Run, style: TextStyle): PDFKit.Mixins.TextOptions {
  // pdfkit takes a parsed font, though its published types do not say so.
  pdf.font(fontOf(run.script, style.bold) as unknown as Buffer).fontSize(style.size);
  // With no features it lays out word by word from the left, which would reorder Urdu.
  return {
    lineBreak: false,
    baseline: 'alphabetic',
    ...(run.script === 'Arabic' && { features: [] }),
  };
}

/** Word by word, since the shapes of words are remembered. */
function widthOf(text: string, style: TextStyle): number {
  let ems = 0;
  for (const run of splitIntoRuns(text)) {
    const font = fontOf(run.script, style.bold);
    for (const word of run.text.split(/(?<= )/))
      ems += font.layout(word).advanceWidth / font.unitsPerEm;
  }
  return ems * style.size;
}

/** Breaks at spaces, and inside a word only if it is wider than the column. */
export function wrap(text: string, style: TextStyle, width: number): string[] {
  const fits = (line: string): boolean => widthOf(line, style) <= width;
  const words = text.normalize().match(/[^\s\p{Cc}]+/gu) ?? [];
  if (words.length > 0 && fits(words.join(' '))) return [words.join(' ')];
  const lines: string[] = [];
  const add = (piece: string, gap: string): void => {
    const last = lines.at(-1);
    if (last !== undefined && fits(last + gap + piece)) lines[lines.length - 1] += gap + piece;
    else lines.push(piece);
  };
  for (const word of words) {
    if (fits(word)) add(word, ' ');
    else for (const { segment, index } of graphemes.segment(word)) add(segment, index ? '' : ' ');
  }
  return lines;
}

function drawRun(pdf: Pdf, run: Run, style: TextStyle, x: number, baseline: number): number {
  const options = select(pdf, run, style);
  // Shaping reorders and joins letters; the marked text is what a reader copies.
  if (run.script !== 'Latin') pdf.markContent('Span', { actual: run.text });
  pdf.text(run.text, x, baseline, options);
  if (run.script !== 'Latin') pdf.endMarkedContent();
  return pdf.widthOfString(run.text, options);
}

/** Draws wrapped text with its top at `top`, and gives the height at which it ends. */
export function drawText(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  column: Column,
  top: number,
): number {
  let y = top;
  pdf.fillColor(style.color);
  for (const line of wrap(text, style, column.width)) {
    let x = column.x + (column.align ? column.width - widthOf(line, style) : 0);
    for (const run of splitIntoRuns(line)) x += drawRun(pdf, run, style, x, y + style.size * 1.1);
    y += lineHeight(style);
  }
  return y;
}
