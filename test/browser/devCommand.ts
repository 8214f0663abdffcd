import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface DevCommand {
  url: string;
  stop: () => Promise<void>;
}

/** Runs `npm run dev` on a free port, and resolves when it has printed its URL. */
export async function startDevCommand(options: string[]): Promise<DevCommand> {
  const child = spawn('npm', ['run', '--silent', 'dev', '--', '--port', '0', ...options], {
    env: { ...process.env, BROWSER: 'none' },
    stdio: ['ignore', 'pipe', 'inherit'],
    // npm does not pass a signal on, so the signal goes to a process group of its own.
    detached: true,
  });
  const closed = once(child, 'close');

  async function stop(): Promise<void> {
    if (child.pid !== undefined && child.exitCode === null) process.kill(-child.pid, 'SIGINT');
    await closed;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const url = /http:\/\/\S+/.exec(line)?.[0];
    if (url === undefined) continue;
    child.stdout.resume();
    return { url, stop };
  }
  throw new Error('npm run dev ended without printing a URL');
}
