/** In a flex column a browser measures all forty rows again after each key. In a block it does not. */
export const ROWS_LAYOUT = { display: 'block' } as const;

export const ROW_FRAME = {
  // At each key Chrome's autofill reads every box of the same form, or of the page if there is none.
  role: 'form',
  // Rows that have not changed are then not painted again.
  style: { contain: 'content' },
} as const;
