const DEFAULT_FONT_PX = 16;

/** Sizes in pixels ignore the browser's text size setting, so it is applied here. */
export const textScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;
