import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from './errors';

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/**
 * Two processes on one embedded database corrupt it. Each process leaves its mark before it looks
 * for another's, so two that start together cannot both win, and a dead one's mark is cleared at once.
 */
export function lockFolder(folder: string): () => void {
  const markOf = (pid: number): string => join(folder, `held-by-${pid}`);
  const release = (): void => rmSync(markOf(process.pid), { force: true });
  mkdirSync(folder, { recursive: true });
  writeFileSync(markOf(process.pid), '');
  for (const name of readdirSync(folder)) {
    const pid = Number(/^held-by-(\d+)$/.exec(name)?.[1]);
    if (!pid || pid === process.pid) continue;
    if (isRunning(pid)) {
      release();
      throw new OperatorError(
        `${folder} is in use by process ${pid}. Stop it, or set DATA_DIR to another folder.`,
      );
    }
    rmSync(markOf(pid), { force: true });
  }
  return release;
}
