import { create } from 'zustand';

/** How the open page and the app's toast agree on a strip that is the toast's alone. */
export const useToastRoom = create(() => ({
  /** Where the page's footer starts, from the top of the window. */
  floor: 0,
  /** Of the toast that shows, or 0. */
  height: 0,
}));
