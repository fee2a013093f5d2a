import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { freePort } from './ports';

export const builtCommand = [process.execPath, fileURLToPath(new URL('../../../dist/server/cli.mjs', import.meta.url))];

/** The built `ffm` command, in a process of its own. */
class FfmProcess {
  output = '';
  readonly child: ChildProcessByStdio<null, Readable, Readable>;
  /** The exit code, or null after a signal. */
  readonly ended: Promise<number | null>;

  constructor(args: string[], env: Record<string, string>, [program, ...leading] = builtCommand) {
    this.child = spawn(program!, [...leading, ...args], {
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    for (const stream of [this.child.stdout, this.child.stderr]) stream.on('data', (text) => (this.output += text));
    this.ended = once(this.child, 'close').then(([code]) => code);
  }

  printed(text: string) {
    return new Promise<void>((resolve, reject) => {
      const look = () => this.output.includes(text) && resolve();
      this.child.stdout.on('data', look);
      this.ended.then(() => reject(new Error(`ffm ended before printing "${text}":\n${this.output}`)));
      look();
    });
  }

  stop(signal: NodeJS.Signals = 'SIGKILL') {
    this.child.kill(signal);
    return this.ended;
  }
}

export async function runFfm(args: string[], env: Record<string, string> = {}, command?: string[]) {
  const process = new FfmProcess(args, env, command);
  return { code: await process.ended, output: process.output };
}

/** Starts `ffm serve` on a free port, unless `env` names one, and waits until it answers. */
export async function serveBuilt(env: Record<string, string>, { command = builtCommand, args = ['serve'] } = {}) {
  const port = env.PORT ?? String(await freePort());
  const server = new FfmProcess(args, { REQUESTS_PER_MINUTE: '1000000', ...env, PORT: port }, command);
  await server.printed('Franchise Financial Management is at');
  return Object.assign(server, { port, url: `http://127.0.0.1:${port}` });
}
