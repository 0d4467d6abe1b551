/** In a flex column a browser measures all forty rows again after each key. In a block it does not. */
export const ROWS_LAYOUT = { display: 'block' } as const;
