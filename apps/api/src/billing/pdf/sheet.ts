import { drawText, lineHeight, wrap, type Column, type Pdf, type TextStyle } from './typesetting';

/** A4, in points. */
export const PAGE = { width: 595.28, left: 44, right: 551, top: 44, bottom: 780 } as const;
export const WHOLE_WIDTH: Column = { x: PAGE.left, width: PAGE.right - PAGE.left };

export const COLORS = {
  ink: '#161C26',
  muted: '#566070',
  rule: '#D9DDE3',
  accent: '#FF6B00',
  accentText: '#B84A00',
  tint: '#FFF1E6',
} as const;

export const STYLES = {
  title: { size: 18, color: COLORS.ink, bold: true },
  brand: { size: 18, color: COLORS.accentText, bold: true },
  total: { size: 14, color: COLORS.ink, bold: true },
  strong: { size: 11, color: COLORS.ink, bold: true },
  body: { size: 10.5, color: COLORS.ink },
  caption: { size: 9, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

export interface Cell {
  column: Column;
  paragraphs: [text: string, style: TextStyle][];
}

interface RowLook {
  padding: number;
  ruled?: boolean;
  fill?: Column;
}

export const cell = (column: Column, text: string, style: TextStyle): Cell => ({
  column,
  paragraphs: [[text, style]],
});

/** Lays rows of cells down the pages. A row is never split. */
export class Sheet {
  private y: number = PAGE.top;

  constructor(private readonly pdf: Pdf) {}

  heightOf(cells: Cell[], { padding }: RowLook): number {
    const heights = cells.map(({ column, paragraphs }) =>
      paragraphs.reduce(
        (sum, [text, style]) => sum + wrap(text, style, column.width).length * lineHeight(style),
        0,
      ),
    );
    return Math.max(...heights) + 2 * padding;
  }

  /** Starts a new page unless this one has the room, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= PAGE.bottom) return false;
    this.pdf.addPage();
    this.y = PAGE.top;
    return true;
  }

  skip(height: number): void {
    this.y += height;
  }

  row(cells: Cell[], look: RowLook): void {
    const { pdf } = this;
    const height = this.heightOf(cells, look);
    this.makeRoom(height);
    if (look.fill)
      pdf.roundedRect(look.fill.x, this.y, look.fill.width, height, 4).fill(COLORS.tint);
    for (const { column, paragraphs } of cells) {
      paragraphs.reduce(
        (top, [text, style]) => drawText(pdf, text, style, column, top),
        this.y + look.padding,
      );
    }
    this.y += height;
    if (look.ruled) pdf.rect(WHOLE_WIDTH.x, this.y, WHOLE_WIDTH.width, 0.5).fill(COLORS.rule);
  }
}
