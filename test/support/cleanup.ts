import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const cleanupTasks: (() => Promise<void> | void)[] = [];

/** Runs `task` after the current test. Tasks run in reverse order of registration. */
export function addCleanupTask(task: () => Promise<void> | void): void {
  cleanupTasks.push(task);
}

export async function runCleanupTasks(): Promise<void> {
  for (const task of cleanupTasks.splice(0).reverse()) await task();
}

/** An empty directory that is deleted after the current test. */
export function createTemporaryDirectory(): string {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'photo-backup-')));
  addCleanupTask(() => {
    rmSync(directory, { recursive: true, force: true });
  });
  return directory;
}

afterEach(runCleanupTasks);
