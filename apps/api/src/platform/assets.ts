import { fileURLToPath } from 'node:url';

/** A path under apps/api. The bundle sits as deep as this file, so both find the same folder. */
export function assetPath(relative: string): string {
  return fileURLToPath(new URL(`../../${relative}`, import.meta.url));
}
