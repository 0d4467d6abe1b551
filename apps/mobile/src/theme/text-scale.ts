/** A phone applies the reader's text size by itself. */
export const textScale: number = 1;
