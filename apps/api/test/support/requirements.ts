/** A check that needs a missing program is left out with a word on how to get it; in CI it fails. */
export function reportMissing(program: string, howToInstall: string): void {
  const message = `${program} was not found. To install it: ${howToInstall}`;
  if (process.env.CI === 'true') throw new Error(message);
  console.warn(`\n${message}\nThe checks that need it are left out.\n`);
}
