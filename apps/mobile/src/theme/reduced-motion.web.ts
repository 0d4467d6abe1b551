const reduced = matchMedia('(prefers-reduced-motion: reduce)').matches;

/** Asks the browser itself, which keeps Reanimated out of the web build. */
export function useReducedMotion(): boolean {
  return reduced;
}
