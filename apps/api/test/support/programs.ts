import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { reportMissing } from './requirements';

const DEBIAN_FOLDERS = ['/usr/sbin', '/usr/lib/kannel/test'];

export function findProgram(name: string) {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...DEBIAN_FOLDERS];
  return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}

/** Whether all are installed. If not, it says how to get them. */
export function hasPrograms(names: string[], howToInstall: string) {
  const missing = names.filter((name) => !findProgram(name));
  if (missing.length > 0) reportMissing(missing.join(', '), howToInstall);
  return missing.length === 0;
}
